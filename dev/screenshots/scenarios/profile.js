export default [
  {
    name: 'profile',
    async steps({ page, navigate, capture, scaleText }) {
      await navigate('Tabs', { screen: 'Profile' });
      await page.getByText('Playing since').waitFor();
      await capture();
      await page.getByRole('button', { name: 'Appearance' }).click();
      await page.getByRole('radio', { name: 'Dark' }).waitFor();
      await capture('appearance');
      await page.getByRole('button', { name: 'Close' }).click();
      await scaleText(2);
      await capture('large-text');
    },
  },
  {
    name: 'edit',
    async steps({ page, navigate, capture, goOffline, goOnline }) {
      await navigate('EditProfile');
      await page.getByLabel('Your name').fill('S');
      await page.getByRole('button', { name: /^Save/ }).click();
      await page.getByText('Enter a name of at least').waitFor();
      await capture('invalid');
      await page.getByLabel('Your name').fill('Samuel Okafor');
      await capture();
      await goOffline();
      await capture('offline');
      await goOnline();
      await page.getByRole('button', { name: 'Back' }).click();
      await page.getByText('Discard your changes?').waitFor();
      await capture('discard');
    },
  },
];
