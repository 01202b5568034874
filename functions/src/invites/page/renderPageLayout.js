import escapeHtml from 'escape-html';
import { PAGE_STYLES } from './pageStyles.js';

const LOGO = `
  <svg viewBox="-17 -17 34 34" aria-hidden="true">
    <circle r="9.5"/>
    <path d="M0-4.2 4-1.3 2.5 3.4h-5L-4-1.3z" fill="#111"/>
    <path d="M0-4v-5.5M4-1.3l5-1.6M2.5 3.4l3.1 4.3M-2.5 3.4l-3.1 4.3M-4-1.3l-5-1.6"/>
  </svg>`;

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
    <header>${LOGO}Five Side</header>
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
