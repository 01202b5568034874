import { tokenize } from 'linkifyjs';

const WEB_URL = /^https?:\/\//i;

/** Splits `body` into `{ text, url }` parts. `url` is null unless the part is a web link. */
export function splitMessageLinks(body) {
  return tokenize(body).map(token => {
    const href = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), url: WEB_URL.test(href) ? href : null };
  });
}
