import fc from 'fast-check';
import { formatInviteCode, INVITE_CODE_ALPHABET, parseInviteCode } from './inviteCodes.js';

it.each([
  'K7RM4TQX',
  'k7rm4tqx',
  ' K7RM 4TQX\n',
  'k7rm-4tqx',
  'K7RM\u20134TQX',
  'fiveside://invite/K7RM4TQX',
  'https://example.com/getInvitePage?code=K7RM4TQX',
  'https://example.com/getInvitePage?utm_source=chat&code=k7rm4tqx&ref=1',
  'Join me on Five Side: https://example.com/getInvitePage?code=K7RM4TQX. See you there!',
])('parses %j', text => {
  expect(parseInviteCode(text)).toBe('K7RM4TQX');
});

it('maps O to 0, and I and L to 1', () => {
  expect(parseInviteCode('oOiIlL23')).toBe('00111123');
});

it.each(['', 'K7RM4TQ', 'K7RM4TQX9', 'K7RM/4TQ', 'fiveside://invite/', 'https://example.com'])(
  'returns null for %j',
  text => {
    expect(parseInviteCode(text)).toBeNull();
  },
);

it('parses every formatted code back to itself', () => {
  const characters = fc.constantFrom(...INVITE_CODE_ALPHABET);
  const codes = fc.string({ unit: characters, minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(codes, code => parseInviteCode(formatInviteCode(code)) === code),
    { seed: 1 },
  );
});
