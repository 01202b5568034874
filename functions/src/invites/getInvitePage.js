import { runTransaction } from '../core/runTransaction.js';
import { getAppInviteErrorVariant, parseInviteCode } from '../domain/index.js';
import { renderInvitePage, renderUnavailablePage } from './page/renderInvitePage.js';
import { readAppInvite } from './readAppInvite.js';
import { summarizeAppInvite } from './summarizeAppInvite.js';

const HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:",
  'Content-Type': 'text/html; charset=utf-8',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

async function buildPage({ db, clock }, code) {
  const storeUrls = { appStore: process.env.APP_STORE_URL, playStore: process.env.PLAY_STORE_URL };
  const details =
    code &&
    (await runTransaction(db, transaction => readAppInvite({ db, transaction }, code), {
      readOnly: true,
    }));
  if (!details) {
    return { status: 404, html: renderUnavailablePage('unknown', storeUrls) };
  }
  const errorVariant = getAppInviteErrorVariant(details, clock.now());
  return errorVariant
    ? { status: 410, html: renderUnavailablePage(errorVariant, storeUrls) }
    : { status: 200, html: renderInvitePage(summarizeAppInvite(details), storeUrls) };
}

export async function getInvitePage(context, request, response) {
  const { code } = request.query;
  const { status, html } = await buildPage(
    context,
    typeof code === 'string' ? parseInviteCode(code) : null,
  );
  response.status(status).set(HEADERS).send(html);
}
