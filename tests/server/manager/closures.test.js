import { createId, createTestUser, seedMatch, seedPitch } from '../../../dev/factories/index.js';
import { DAY_MS, MAX_CLOSURES_PER_COMPLEX } from '../../../functions/src/domain/index.js';
import { readDocument, updateDocument } from '../../support/database.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';
import { getBusinessDate, readDaySlots, seedManagedComplex } from './fixtures.js';

const ALL_FREE = ['free', 'free', 'free'];
const ALL_BLOCKED = ['blocked', 'blocked', 'blocked'];

const { callFunction, clock, functions } = setUpTestServer();
let manager, complex, pitch;

beforeEach(async () => {
  ({ manager, complex, pitch } = await seedManagedComplex());
});

function createClosure(dayOffset) {
  const businessDate = getBusinessDate(dayOffset);
  return { startDate: businessDate, endDate: businessDate, pitchIds: [] };
}

function addClosure(fields) {
  return callFunction('addClosure', manager, {
    complexId: complex.id,
    ...createClosure(3),
    ...fields,
  });
}

function removeClosure({ closureId }) {
  return callFunction('removeClosure', manager, { complexId: complex.id, closureId });
}

function seedClosures(count, dayOffset) {
  const closures = Array.from({ length: count }, () => ({
    id: createId(),
    ...createClosure(dayOffset),
  }));
  return updateDocument(`complexes/${complex.id}`, { closures });
}

async function readStatuses(pitchId, dayOffset) {
  return (await readDaySlots(pitchId, dayOffset)).map(slot => slot.status);
}

async function readClosures() {
  return (await readDocument(`complexes/${complex.id}`)).closures;
}

it('blocks a date that is generated after the closure was added', async () => {
  await addClosure(createClosure(20));
  clock.setTime(clock.now() + 10 * DAY_MS);
  await functions.generateSlots.run({});

  expect(await readStatuses(pitch.id, 20)).toEqual(ALL_BLOCKED);
});

it('blocks the free slots from startDate to endDate inclusive', async () => {
  await addClosure({ endDate: getBusinessDate(4) });

  const statuses = await Promise.all([2, 3, 4, 5].map(offset => readStatuses(pitch.id, offset)));
  expect(statuses).toEqual([ALL_FREE, ALL_BLOCKED, ALL_BLOCKED, ALL_FREE]);
});

it('blocks only the pitches in pitchIds', async () => {
  const closedPitch = await seedPitch({ complex });
  await addClosure({ pitchIds: [closedPitch.id] });

  expect(await readStatuses(closedPitch.id)).toEqual(ALL_BLOCKED);
  expect(await readStatuses(pitch.id)).toEqual(ALL_FREE);
});

it('keeps a booking inside the closure', async () => {
  await seedMatch({ organiser: await createTestUser(), complex, pitch });
  await addClosure();

  expect(await readStatuses(pitch.id)).toEqual(['blocked', 'booked', 'blocked']);
});

it('blocks the slot of a booking that is cancelled inside the closure', async () => {
  const match = await seedMatch({ organiser: await createTestUser(), complex, pitch });
  await addClosure();
  await callFunction('cancelMatch', manager, { matchId: match.id, cancellationReason: 'Works' });

  expect(await readStatuses(pitch.id)).toEqual(ALL_BLOCKED);
});

it('stores one closure when a call with closureId is repeated', async () => {
  const closureId = createId();
  await addClosure({ closureId });
  await addClosure({ closureId });

  expect(await readClosures()).toHaveLength(1);
});

it('drops closures that have ended', async () => {
  await seedClosures(MAX_CLOSURES_PER_COMPLEX, -2);
  await addClosure();

  expect(await readClosures()).toHaveLength(1);
});

it('names the limit when MAX_CLOSURES_PER_COMPLEX closures are pending', async () => {
  await seedClosures(MAX_CLOSURES_PER_COMPLEX, 30);

  await expectDomainError(addClosure(), 'invalid-input', {
    fieldMessage: 'A complex can have up to 50 closures.',
  });
});

it.each([
  ['startDate', { startDate: '2027-02-30' }],
  ['endDate', { endDate: getBusinessDate(2) }],
  ['endDate', createClosure(-2)],
  ['pitchIds', { pitchIds: ['unknownPitch'] }],
])('rejects an invalid %s in %j', async (field, fields) => {
  await expectDomainError(addClosure(fields), 'invalid-input', { field });
});

it('frees the slots of a removed closure, except those blocked by hand', async () => {
  const closure = await addClosure();
  const [firstSlot] = await readDaySlots(pitch.id);
  await callFunction('blockSlots', manager, { slotIds: [firstSlot.id] });
  await removeClosure(closure);

  expect(await readStatuses(pitch.id)).toEqual(['blocked', 'free', 'free']);
});

it('keeps slots blocked while an overlapping closure remains', async () => {
  const closure = await addClosure();
  await addClosure();
  await removeClosure(closure);

  expect(await readStatuses(pitch.id)).toEqual(ALL_BLOCKED);
});
