// The screens of docs/images/overview.png, from the sample data.
export default [
  {
    name: 'player',
    async steps({ page, navigate, capture }) {
      await page.getByText('Inés Moreau').first().waitFor();
      await capture('home');
      await navigate('ComplexDetail', { complexId: 'domo' });
      await page.getByRole('tablist').getByRole('tab').nth(1).click();
      await page.getByText('Main dome').last().waitFor();
      await capture('slots');
      await navigate('MatchDetail', { matchId: 'next' });
      await page.getByText('Brought by Inés').waitFor();
      await capture('match');
      await navigate('Results', { matchId: 'results' });
      await page.getByRole('button', { name: 'Share', exact: true, disabled: false }).waitFor();
      await capture('results');
    },
  },
  {
    name: 'manager',
    account: 'manager',
    async steps({ page, navigate }) {
      await navigate('ManagerConsole');
      await page.getByText('Diego Cabrera').waitFor();
    },
  },
];
