const REQUIRED_KEYS_BY_SECTION = {
  firebase: ['apiKey', 'projectId', 'appId'],
  google: ['webClientId', 'iosClientId'],
  legal: ['termsUrl', 'privacyUrl', 'supportEmail'],
};

/** Returns a message that names each value missing from config.json, or null when it is complete. */
export function getConfigError(config) {
  const missingPaths = Object.entries(REQUIRED_KEYS_BY_SECTION).flatMap(([section, keys]) =>
    keys.filter(key => !config[section]?.[key]?.trim()).map(key => `${section}.${key}`),
  );
  return missingPaths.length > 0
    ? `config.json has no value for ${missingPaths.join(', ')}. See docs/deploying.md.`
    : null;
}
