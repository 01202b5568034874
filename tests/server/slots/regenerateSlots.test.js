import { getFirestore, Transaction } from 'firebase-admin/firestore';
import { seedComplex, seedPitch } from '../../../dev/factories/index.js';
import { createContext } from '../../../functions/src/core/createContext.js';
import { formatTime } from '../../../functions/src/domain/index.js';
import { regenerateSlots } from '../../../functions/src/slots/regenerateSlots.js';
import { readCollection, updateDocument } from '../../support/database.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const { clock, functions, pushGateway } = setUpTestServer();
const FRIDAY = '2027-02-05';
const SATURDAY = '2027-02-06';
let complex;
let pitch;

function createTemplate(opensAt, closesAt, { weekdays = [5], slotDurationMinutes = 60 } = {}) {
  return {
    slotDurationMinutes,
    weeklyHours: weekdays.map(weekday => ({ weekday, opensAt, closesAt })),
  };
}

function regenerate(options) {
  return regenerateSlots(createContext({ clock, pushGateway }), {
    complexId: complex.id,
    ...options,
  });
}

async function changeComplex(fields, options) {
  await updateDocument(`complexes/${complex.id}`, fields);
  await regenerate(options);
}

async function readSlots(businessDate = FRIDAY) {
  const slots = await readCollection('slots', { pitchId: pitch.id, businessDate });
  return slots.sort((first, second) => first.startsAt - second.startsAt);
}

/** Returns "18:00 free 80" for each slot, in Paris time. */
async function describeSlots(businessDate) {
  return (await readSlots(businessDate)).map(
    ({ startsAt, status, price }) => `${formatTime(startsAt, 'Europe/Paris')} ${status} ${price}`,
  );
}

async function setSlotStatus(index, status) {
  await updateDocument(`slots/${(await readSlots())[index].id}`, { status });
}

beforeEach(async () => {
  clock.setTime(Date.parse('2027-02-01T09:00Z'));
  complex = await seedComplex({ slotTemplate: createTemplate('18:00', '21:00') });
  pitch = await seedPitch({ complex });
  await regenerate();
});

afterEach(() => jest.restoreAllMocks());

it('writes each slot under {pitchId}_{startMs}_{endMs}', async () => {
  const [startsAt, endsAt] = ['2027-02-05T17:00Z', '2027-02-05T18:00Z'].map(Date.parse);
  expect((await readSlots())[0]).toEqual({
    id: `${pitch.id}_${startsAt}_${endsAt}`,
    complexId: complex.id,
    pitchId: pitch.id,
    businessDate: FRIDAY,
    startsAt,
    endsAt,
    price: 80,
    status: 'free',
  });
});

it('opens no transaction when nothing changed', async () => {
  const runTransaction = jest.spyOn(getFirestore(), 'runTransaction');
  await regenerate();
  expect(runTransaction).not.toHaveBeenCalled();
});

it('changes the price of free slots only', async () => {
  await setSlotStatus(0, 'booked');
  await setSlotStatus(1, 'blocked');
  await updateDocument(`pitches/${pitch.id}`, { pricePerSlot: 95 });
  await regenerate();
  expect(await describeSlots()).toEqual(['18:00 booked 80', '19:00 blocked 80', '20:00 free 95']);
});

it('generates nothing over a booked slot when the hours change', async () => {
  await setSlotStatus(1, 'booked');
  await changeComplex({ slotTemplate: createTemplate('17:30', '21:30') });
  expect(await describeSlots()).toEqual(['17:30 free 80', '19:00 booked 80', '20:30 free 80']);
});

it('keeps a slot that is booked between the query and the lock', async () => {
  const [slot] = await readSlots();
  const { getAll } = Transaction.prototype;
  const spy = jest.spyOn(Transaction.prototype, 'getAll');
  spy.mockImplementation(async function bookBeforeLock(...references) {
    if (references.some(({ id }) => id === slot.id)) {
      await updateDocument(`slots/${slot.id}`, { status: 'booked' });
    }
    return getAll.apply(this, references);
  });
  await changeComplex({ slotTemplate: createTemplate('18:30', '20:30') });
  expect(await describeSlots()).toEqual(['18:00 booked 80', '19:30 free 80']);
});

it('leaves started slots as they are', async () => {
  clock.setTime(Date.parse('2027-02-05T18:10+01:00'));
  await changeComplex({ slotTemplate: createTemplate('16:30', '20:30') });
  expect(await describeSlots()).toEqual(['18:00 free 80', '19:30 free 80']);
});

it('deletes the free slots of an inactive pitch', async () => {
  await setSlotStatus(0, 'blocked');
  await updateDocument(`pitches/${pitch.id}`, { active: false });
  await regenerate();
  expect(await describeSlots()).toEqual(['18:00 blocked 80']);
});

it('blocks free slots during a closure and frees them when it is removed', async () => {
  await setSlotStatus(0, 'booked');
  await setSlotStatus(1, 'blocked');
  await changeComplex({
    closures: [{ id: 'c1', startDate: FRIDAY, endDate: FRIDAY, pitchIds: [] }],
  });
  expect((await readSlots())[2]).toMatchObject({ status: 'blocked', closureId: 'c1' });

  await changeComplex({ closures: [] });
  expect(await describeSlots()).toEqual(['18:00 booked 80', '19:00 blocked 80', '20:00 free 80']);
});

it('generates nothing over a booked slot of the previous business date', async () => {
  await changeComplex({ slotTemplate: createTemplate('23:30', '00:30') });
  await setSlotStatus(0, 'booked');
  await changeComplex({ slotTemplate: createTemplate('00:00', '02:00', { weekdays: [6] }) });
  expect(await describeSlots(SATURDAY)).toEqual(['01:00 free 80']);
});

it('removes an overlapped free slot of another date in the same transaction', async () => {
  await changeComplex({ slotTemplate: createTemplate('00:00', '02:00', { weekdays: [6] }) });
  await changeComplex(
    { slotTemplate: createTemplate('23:30', '00:30') },
    { businessDates: [FRIDAY] },
  );
  expect(await describeSlots(SATURDAY)).toEqual(['01:00 free 80']);
});

it('replaces free slots after a time-zone change', async () => {
  await changeComplex({ timezone: 'Pacific/Kiritimati' });
  expect(await describeSlots()).toEqual(['05:00 free 80', '06:00 free 80', '07:00 free 80']);
});

it('changes only the pitches in pitchIds', async () => {
  const otherPitch = await seedPitch({ complex });
  await regenerate({ pitchIds: [pitch.id] });
  expect(await readCollection('slots', { pitchId: otherPitch.id })).toEqual([]);
});

describe('generateSlots', () => {
  it('keeps 16 business dates of slots', async () => {
    const slotTemplate = createTemplate('18:00', '19:00', { weekdays: [1, 2, 3, 4, 5, 6, 7] });
    await updateDocument(`complexes/${complex.id}`, { slotTemplate });
    await functions.generateSlots.run({});
    const slots = await readCollection('slots', { pitchId: pitch.id });
    expect([slots.length, slots.at(-1).businessDate]).toEqual([16, '2027-02-16']);
  });

  it('skips an unlisted complex', async () => {
    const unlistedPitch = await seedPitch({ complex: await seedComplex({ isListed: false }) });
    await functions.generateSlots.run({});
    expect(await readCollection('slots', { pitchId: unlistedPitch.id })).toEqual([]);
  });
});
