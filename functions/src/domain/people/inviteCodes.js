import { object } from 'yup';
import { createTextField } from '../common/index.js';

/** Crockford base 32. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 8;

const CODE_PATTERN = new RegExp(`^[0-9A-Z]{${INVITE_CODE_LENGTH}}$`);
const LINK_PATTERN = /(?:\/invite\/|[?&]code=)([0-9A-Z-]+)/i;
const SEPARATORS = /[\s\-\u2010-\u2015]/g;
const CODE_MESSAGE = `Enter the ${INVITE_CODE_LENGTH} letters and digits of the code, or paste the link.`;

/** Returns the canonical code in a typed code, a link or a message holding a link, else null. */
export function parseInviteCode(text) {
  const upperCaseText = text.toUpperCase();
  const code = (upperCaseText.match(LINK_PATTERN)?.[1] ?? upperCaseText)
    .replace(SEPARATORS, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE_PATTERN.test(code) ? code : null;
}

/** Returns "K7RM 4TQX". */
export function formatInviteCode(code) {
  const middleIndex = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, middleIndex)} ${code.slice(middleIndex)}`;
}

export const inviteCodeSchema = object({
  code: createTextField(INVITE_CODE_LENGTH)
    .transform(text => parseInviteCode(text) ?? '')
    .typeError(CODE_MESSAGE)
    .required(CODE_MESSAGE),
});
