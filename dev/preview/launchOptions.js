import { TEST_ACCOUNTS } from '../testAccounts.js';

/**
 * Returns the path of the app alone, on the phone of `account` (`{ id, displayName, email }`).
 * `settings` overrides `DEFAULT_DEVICE_SETTINGS`.
 */
export function getDevicePath({ account: { id, displayName, email }, shouldSignIn, settings }) {
  const options = { account: { id, displayName, email }, shouldSignIn, settings };
  return `/device.html#${encodeURIComponent(JSON.stringify(options))}`;
}

export function parseLaunchOptions(hash) {
  return hash ? JSON.parse(decodeURIComponent(hash.slice(1))) : { account: TEST_ACCOUNTS[0] };
}
