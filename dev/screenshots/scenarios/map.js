export default [
  {
    name: 'streets',
    async steps({ page, navigate }) {
      await navigate('ComplexDetail', { complexId: 'arena' });
      await page.getByText('© OpenStreetMap contributors').waitFor();
      await page.getByText('Pitch 1', { exact: true }).waitFor();
    },
  },
  {
    name: 'overview',
    async steps({ page, navigate, capture, scaleText }) {
      await navigate('ComplexDetail', { complexId: 'zenith' });
      await page.getByText('Natural Earth · GeoNames').waitFor();
      await page.getByText('Saône').waitFor();
      await capture();
      await scaleText(2);
      await capture('large-text');
    },
  },
];
