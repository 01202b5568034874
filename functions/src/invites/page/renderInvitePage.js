import escapeHtml from 'escape-html';
import {
  formatDateTime,
  formatInviteCode,
  formatRemainingCapacity,
  getInitials,
} from '../../domain/index.js';
import { renderPageLayout } from './renderPageLayout.js';

const HEADING_BY_VARIANT = {
  unknown: "We can't find this invite",
  expired: 'This invite has expired',
  'used-up': 'This invite has been used up',
};

function renderAvatar({ displayName, photoUrl }) {
  return photoUrl
    ? `<img class="avatar" src="${escapeHtml(photoUrl)}" alt="">`
    : `<div class="avatar" aria-hidden="true">${escapeHtml(getInitials(displayName))}</div>`;
}

function renderMatch(match) {
  return `
    <section class="match">
      <svg viewBox="0 0 360 150" preserveAspectRatio="xMidYMid slice" aria-hidden="true">
        <path d="M180 0v150M0 35h44v80H0M360 35h-44v80h44"/><circle cx="180" cy="75" r="32"/>
      </svg>
      <p class="label">${escapeHtml(match.title ?? 'Five-a-side')}</p>
      <p class="time">${escapeHtml(formatDateTime(match.startsAt, match.timezone))}</p>
      <p>${escapeHtml(match.complexName)} · ${escapeHtml(match.pitchName)}</p>
      <p class="capacity">${escapeHtml(formatRemainingCapacity(match.remainingCapacity))}</p>
    </section>`;
}

/** The first argument comes from `summarizeAppInvite`. */
export function renderInvitePage({ code, inviter, match }, storeUrls) {
  const title = `${inviter.displayName} invited you to ${match ? 'a match' : 'Five Side'}`;
  const description = match
    ? `${formatDateTime(match.startsAt, match.timezone)} at ${match.complexName}`
    : 'Book a pitch, fill the team and settle who was the boss.';
  const content = `
    ${renderAvatar(inviter)}
    <h1>${escapeHtml(title)}</h1>
    ${match ? renderMatch(match) : `<p class="muted">${escapeHtml(description)}</p>`}
    <a class="button primary" href="fiveside://invite/${escapeHtml(code)}">Open in Five Side</a>
    <section class="code">
      <p class="muted">New here? Get the app, then open this link again or enter the code</p>
      <strong>${escapeHtml(formatInviteCode(code))}</strong>
    </section>`;
  return renderPageLayout({ title, description, content, storeUrls });
}

/** `variant` is "unknown", "expired" or "used-up". */
export function renderUnavailablePage(variant, storeUrls) {
  const title = HEADING_BY_VARIANT[variant];
  const description = 'Ask your friend for a new link, or get the app and book your own match.';
  const content = `<h1>${escapeHtml(title)}</h1><p class="muted">${escapeHtml(description)}</p>`;
  return renderPageLayout({ title, description, content, storeUrls });
}
