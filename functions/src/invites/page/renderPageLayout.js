import escapeHtml from 'escape-html';
import { PAGE_STYLES } from './pageStyles.js';

function renderStoreLink(label, url) {
  return url ? `<a class="button" href="${escapeHtml(url)}">${label}</a>` : '';
}

/** `content` is HTML that the caller has escaped. A store with no URL gets no link. */
export function renderPageLayout({ title, description, content, storeUrls }) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta property="og:site_name" content="Five Side">
    <meta property="og:title" content="${escapeHtml(title)}">
    <meta property="og:description" content="${escapeHtml(description)}">
    <link rel="icon" href="data:,">
    <title>${escapeHtml(title)}</title>
    <style>${PAGE_STYLES}</style>
  </head>
  <body>
    <header><span aria-hidden="true">5</span>Five Side</header>
    <main>
      ${content}
      <nav aria-label="Get the app">
        ${renderStoreLink('App Store', storeUrls.appStore)}
        ${renderStoreLink('Google Play', storeUrls.playStore)}
      </nav>
    </main>
  </body>
</html>`;
}
