import { seedBookableSlot } from '../../factories/index.js';

const OVERVIEW_CREDIT = 'Natural Earth · GeoNames';

export default [
  {
    name: 'streets',
    async steps({ page, navigate }) {
      await navigate('ComplexDetail', { complexId: 'domo' });
      await page.getByText('© OpenStreetMap contributors').waitFor();
      await page.getByText('Main dome').waitFor();
    },
  },
  {
    name: 'overview',
    async steps({ page, navigate }) {
      await navigate('ComplexDetail', { complexId: 'zenith' });
      await page.getByText(OVERVIEW_CREDIT).waitFor();
      await page.getByText('Saône').waitFor();
    },
  },
  {
    name: 'antimeridian-large-text',
    setUp: () =>
      seedBookableSlot({
        name: 'Taveuni Five',
        address: 'Coastal Road',
        city: 'Waiyevo, Taveuni Island, Cakaudrove Province',
        lat: -16.79,
        lng: -179.99,
        timezone: 'Pacific/Fiji',
        isListed: false,
      }),
    async steps({ page, data, navigate, scaleText }) {
      await navigate('ComplexDetail', { complexId: data.complex.id });
      await page.getByText(OVERVIEW_CREDIT).waitFor();
      await scaleText(2);
    },
  },
];
