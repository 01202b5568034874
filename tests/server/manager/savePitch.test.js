import { createId, createTestUser, seedMatch, seedPitch } from '../../../dev/factories/index.js';
import { LIMITS, WEEKDAYS } from '../../../functions/src/domain/index.js';
import { readCollection, readDocument } from '../../support/database.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';
import { PITCH_INPUT, readDaySlots, seedManagedComplex } from './fixtures.js';

const PEAK_PRICE_RULE = { price: 95.5, weekdays: WEEKDAYS, startsAt: '19:00', endsAt: '20:00' };

const { callFunction } = setUpTestServer();
let manager, complex, pitch;

beforeEach(async () => {
  ({ manager, complex, pitch } = await seedManagedComplex());
});

function savePitch(fields) {
  return callFunction('savePitch', manager, { complexId: complex.id, ...PITCH_INPUT, ...fields });
}

async function readPrices(pitchId) {
  return (await readDaySlots(pitchId)).map(slot => slot.price);
}

it('returns after the slots of a new pitch exist', async () => {
  const { pitchId } = await savePitch({ pricePerSlot: 62.5 });

  expect(await readPrices(pitchId)).toEqual([62.5, 62.5, 62.5]);
});

it('creates one pitch when a call with newPitchId is repeated', async () => {
  const newPitchId = createId();
  await savePitch({ newPitchId });
  await savePitch({ newPitchId });

  expect(await readCollection('pitches', { complexId: complex.id })).toHaveLength(2);
});

it('prices the slots inside peakPriceRule at the peak price', async () => {
  await savePitch({ pitchId: pitch.id, peakPriceRule: PEAK_PRICE_RULE });

  expect(await readPrices(pitch.id)).toEqual([80, 95.5, 80]);
});

it.each([
  ['keeps peakPriceRule when it is omitted', {}, [80, 95.5, 80]],
  ['removes peakPriceRule when it is null', { peakPriceRule: null }, [80, 80, 80]],
])('%s', async (_, fields, expectedPrices) => {
  await savePitch({ pitchId: pitch.id, peakPriceRule: PEAK_PRICE_RULE });
  await savePitch({ pitchId: pitch.id, ...fields });

  expect(await readPrices(pitch.id)).toEqual(expectedPrices);
});

it('sets minPrice to the lowest price of an active pitch', async () => {
  await seedPitch({ complex, pricePerSlot: 10, active: false });
  await savePitch({ pricePerSlot: 70 });

  expect(await readDocument(`complexes/${complex.id}`)).toMatchObject({ minPrice: 70 });
});

it('unlists the complex and removes the free slots when its last pitch is deactivated', async () => {
  await savePitch({ pitchId: pitch.id });
  await savePitch({ pitchId: pitch.id, active: false });

  expect(await readDaySlots(pitch.id)).toEqual([]);
  expect(await readDocument(`complexes/${complex.id}`)).toMatchObject({
    isListed: false,
    minPrice: null,
  });
});

it('names the limit when the complex has maxPitchesPerComplex pitches', async () => {
  await Promise.all(
    Array.from({ length: LIMITS.maxPitchesPerComplex - 1 }, () => seedPitch({ complex })),
  );

  await expectDomainError(savePitch(), 'invalid-input', {
    fieldMessage: 'A complex can have up to 30 pitches.',
  });
});

it('rejects an unknown pitchId with not-found', async () => {
  await expectDomainError(savePitch({ pitchId: createId() }), 'not-found');
});

it.each(['pitchId', 'newPitchId'])('denies a %s of another complex', async field => {
  const other = await seedManagedComplex();

  await expectDomainError(savePitch({ [field]: other.pitch.id }), 'permission-denied');
});

it.each([
  ['name', ''],
  ['pricePerSlot', -1],
  ['pricePerSlot', 62.505],
  ['pricePerSlot', '80'],
  ['active', undefined],
  ['peakPriceRule', 'evenings'],
  ['peakPriceRule', { ...PEAK_PRICE_RULE, weekdays: [] }],
  ['peakPriceRule', { ...PEAK_PRICE_RULE, weekdays: [8] }],
  ['peakPriceRule', { ...PEAK_PRICE_RULE, endsAt: '24:00' }],
])('rejects %s = %j with invalid-input', async (field, value) => {
  await expectDomainError(savePitch({ [field]: value }), 'invalid-input', { field });
});

describe('with an upcoming booking at 19:00', () => {
  let match;

  beforeEach(async () => {
    match = await seedMatch({ organiser: await createTestUser(), complex, pitch });
  });

  it('reprices only the free slots', async () => {
    await savePitch({ pitchId: pitch.id, pricePerSlot: 90 });

    expect(await readPrices(pitch.id)).toEqual([90, 80, 90]);
  });

  it('refuses to deactivate the pitch', async () => {
    await expectDomainError(
      savePitch({ pitchId: pitch.id, active: false }),
      'has-upcoming-bookings',
    );
  });

  it('copies a new name to the match', async () => {
    await savePitch({ pitchId: pitch.id, name: 'Rooftop' });

    expect(await readDocument(`matches/${match.id}`)).toMatchObject({ pitchName: 'Rooftop' });
  });
});
