import { createTestUser } from '../factories.js';

export default [
  {
    name: 'sign-in',
    account: null,
    async steps({ page, capture, goOffline, goOnline, updateSettings }) {
      const signInButton = page.getByRole('button', { name: 'Continue with Google' });
      await signInButton.waitFor();
      await capture();
      await goOffline();
      await capture('offline');
      await goOnline();
      await updateSettings({ googleSignIn: 'refused' });
      await signInButton.click();
      await page.getByText("We couldn't sign you in").waitFor();
      await capture('refused');
    },
  },
  {
    name: 'create-profile',
    setUp: async () => ({
      account: await createTestUser({ displayName: 'Nadia Costa', hasProfile: false }),
    }),
    async steps({ page, capture, holdCallable }) {
      const nameField = page.getByLabel('Your name');
      const submitButton = page.getByRole('button', { name: "Let's play" });
      await nameField.waitFor();
      await capture();
      await nameField.fill('N');
      await submitButton.click();
      await page.getByText('Enter a name of at least').waitFor();
      await capture('invalid');
      await holdCallable('saveProfile');
      await nameField.fill('Nadia');
      await submitButton.click();
      await capture('submitting');
    },
  },
  {
    name: 'profile-error',
    setUp: ({ failReads }) => failReads('profiles'),
    steps: ({ page }) => page.getByRole('button', { name: 'Retry' }).waitFor(),
  },
];
