import { createId, createTestUser, getLocalTime, seedMatch } from '../../../dev/factories/index.js';
import { readCollection, readDocument } from '../../support/database.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';
import { COMPLEX_INPUT, readDaySlots, seedManagedComplex } from './fixtures.js';

const { callFunction, clock } = setUpTestServer();
let manager, complex, pitch;

beforeEach(async () => {
  ({ manager, complex, pitch } = await seedManagedComplex());
});

function saveComplex(fields) {
  return callFunction('saveComplex', manager, { ...COMPLEX_INPUT, ...fields });
}

it('creates an unlisted complex that the caller manages', async () => {
  const { complexId } = await saveComplex({ name: '  Canalside   Arena ' });

  expect(await readDocument(`complexes/${complexId}`)).toMatchObject({
    ...COMPLEX_INPUT,
    managerId: manager.id,
    phoneNumber: null,
    closures: [],
    isListed: false,
  });
});

it('creates one complex when a call with newComplexId is repeated', async () => {
  const fields = { newComplexId: createId(), name: createId() };
  await saveComplex(fields);
  await saveComplex(fields);

  expect(await readCollection('complexes', { name: fields.name })).toHaveLength(1);
});

it('ignores server-owned fields in the input', async () => {
  await saveComplex({ complexId: complex.id, managerId: 'other', minPrice: 1, isListed: false });

  expect(await readDocument(`complexes/${complex.id}`)).toMatchObject({
    managerId: manager.id,
    minPrice: 80,
    isListed: true,
  });
});

it('rejects an unknown complexId with not-found', async () => {
  await expectDomainError(saveComplex({ complexId: createId() }), 'not-found');
});

it('moves free slots to the new time zone', async () => {
  await saveComplex({ complexId: complex.id, timezone: 'Europe/London' });

  const [firstSlot] = await readDaySlots(pitch.id);
  expect(firstSlot.startsAt).toBe(getLocalTime(3, 19));
});

it('moves the slots when a time-zone change is repeated after a failed regeneration', async () => {
  const fields = { complexId: complex.id, timezone: 'Europe/London' };
  // Only the regeneration reads the clock, so it fails after the commit.
  const readClock = jest.spyOn(clock, 'now').mockImplementationOnce(() => {
    throw new Error('regeneration failed');
  });
  await expect(saveComplex(fields)).rejects.toThrow('regeneration failed');
  readClock.mockRestore();

  await saveComplex(fields);

  const [firstSlot] = await readDaySlots(pitch.id);
  expect(firstSlot?.startsAt).toBe(getLocalTime(3, 19));
});

it.each([
  ['name', '   '],
  ['name', 'x'.repeat(61)],
  ['address', 'x'.repeat(201)],
  ['phoneNumber', 'call me'],
  ['lat', 91],
  ['lng', '2.35'],
  ['timezone', 'Paris'],
  ['currency', 'euro'],
  ['isPartner', 'yes'],
  ['pointsPerMatch', 2.5],
  ['pointsForFreeGame', 0],
  ['complexId', 'a/b'],
])('rejects %s = %j with invalid-input', async (field, value) => {
  await expectDomainError(saveComplex({ [field]: value }), 'invalid-input', { field });
});

describe('with an upcoming booking', () => {
  let match;

  beforeEach(async () => {
    match = await seedMatch({ organiser: await createTestUser(), complex, pitch });
  });

  it.each([
    ['timezone', 'Europe/London'],
    ['currency', 'GBP'],
  ])('refuses to change %s', async (field, value) => {
    await expectDomainError(
      saveComplex({ complexId: complex.id, [field]: value }),
      'has-upcoming-bookings',
      { variant: field },
    );
  });

  it('copies a new name to the match', async () => {
    await saveComplex({ complexId: complex.id, name: 'Dockside' });

    expect(await readDocument(`matches/${match.id}`)).toMatchObject({ complexName: 'Dockside' });
  });
});
