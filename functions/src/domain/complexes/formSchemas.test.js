import { complexFormSchema, pitchFormSchema } from './formSchemas.js';

const PITCH_VALUES = {
  name: 'Pitch 1',
  pricePerSlot: '62,50',
  active: true,
  hasPeakPrice: true,
  peakPriceRule: { price: ' 80 ', weekdays: [5], startsAt: '18:00', endsAt: '01:00' },
};

const COMPLEX_VALUES = {
  name: 'Canalside Arena',
  address: '12 Quai de la Loire',
  city: 'Paris',
  phoneNumber: '',
  lat: '48,8566',
  lng: ' 2.3522',
  timezone: 'Europe/Paris',
  currency: 'EUR',
  isPartner: true,
  pointsPerMatch: '10',
  pointsForFreeGame: '1 000',
};

describe('pitchFormSchema', () => {
  it('parses both typed prices', () => {
    expect(pitchFormSchema.validateSync(PITCH_VALUES)).toMatchObject({
      pricePerSlot: 62.5,
      peakPriceRule: { price: 80 },
    });
  });

  it("reports the parser's message", () => {
    expect(() => pitchFormSchema.validateSync({ ...PITCH_VALUES, pricePerSlot: '1,200' })).toThrow(
      'Type 1200 or 1.20.',
    );
  });

  it('discards an incomplete peakPriceRule when hasPeakPrice is false', () => {
    const values = { ...PITCH_VALUES, hasPeakPrice: false, peakPriceRule: { price: '' } };

    expect(pitchFormSchema.validateSync(values).peakPriceRule).toBeNull();
  });
});

describe('complexFormSchema', () => {
  it('parses typed coordinates and points', () => {
    expect(complexFormSchema.validateSync(COMPLEX_VALUES)).toMatchObject({
      lat: 48.8566,
      lng: 2.3522,
      pointsForFreeGame: 1000,
    });
  });

  it.each([
    ['lat', '', 'Enter a number from -90 to 90.'],
    ['lng', '181', 'Enter a number from -180 to 180.'],
    ['pointsForFreeGame', '1.000', 'Enter a whole number'],
    ['pointsPerMatch', '0', 'Enter 1 point or more.'],
  ])('names the cause for %s = %j', (field, text, message) => {
    expect(() => complexFormSchema.validateSync({ ...COMPLEX_VALUES, [field]: text })).toThrow(
      message,
    );
  });
});
