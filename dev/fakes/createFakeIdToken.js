/** The Auth emulator accepts unsigned JSON claims in place of a Google ID token. */
export function createFakeIdToken({ id, email, displayName }) {
  return JSON.stringify({ sub: id, email, name: displayName });
}
