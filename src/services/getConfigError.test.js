import { getConfigError } from './getConfigError';

const COMPLETE_CONFIG = {
  firebase: { apiKey: 'key', projectId: 'project', appId: 'app' },
  google: { webClientId: 'web', iosClientId: 'ios' },
  legal: { termsUrl: 'terms', privacyUrl: 'privacy', supportEmail: 'support' },
};

it('returns null for a complete configuration', () => {
  expect(getConfigError(COMPLETE_CONFIG)).toBeNull();
});

it('names a blank value', () => {
  const config = { ...COMPLETE_CONFIG, google: { webClientId: ' ', iosClientId: 'ios' } };

  expect(getConfigError(config)).toContain('no value for google.webClientId.');
});

it('names every value of an absent section', () => {
  const config = { ...COMPLETE_CONFIG, firebase: undefined };

  expect(getConfigError(config)).toContain('firebase.apiKey, firebase.projectId, firebase.appId.');
});
