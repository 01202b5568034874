/** The `config` service of the dev entries. */
export const DEV_CONFIG = {
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  supportEmail: 'support@example.com',
};
