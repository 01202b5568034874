import { createTestUser, seedMatch, seedSlot } from '../../../dev/factories/index.js';
import { formatTime } from '../../../functions/src/domain/index.js';
import { readDocument } from '../../support/database.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';
import {
  createBookingInput,
  createSlotTemplate,
  readDaySlots,
  seedManagedComplex,
} from './fixtures.js';

const { callFunction } = setUpTestServer();
let manager, complex, pitch;

beforeEach(async () => {
  ({ manager, complex, pitch } = await seedManagedComplex());
});

function saveSlotTemplate(slotTemplate) {
  return callFunction('saveSlotTemplate', manager, { complexId: complex.id, ...slotTemplate });
}

async function readTimetable() {
  const slots = await readDaySlots(pitch.id);
  return slots.map(slot => `${formatTime(slot.startsAt, complex.timezone)} ${slot.status}`);
}

it('lists slots after midnight under the opening day', async () => {
  await saveSlotTemplate(createSlotTemplate({ opensAt: '23:00', closesAt: '01:00' }));

  expect(await readTimetable()).toEqual(['23:00 free', '00:00 free']);
});

it('keeps a booking and generates nothing over it', async () => {
  await seedMatch({ organiser: await createTestUser(), complex, pitch });
  await saveSlotTemplate(createSlotTemplate({ opensAt: '17:30', closesAt: '21:30' }));

  expect(await readTimetable()).toEqual(['17:30 free', '19:00 booked', '20:30 free']);
});

it('unlists a complex that is closed on every weekday', async () => {
  await saveSlotTemplate({ slotDurationMinutes: 60, weeklyHours: [] });

  expect(await readDocument(`complexes/${complex.id}`)).toMatchObject({ isListed: false });
});

it('loses no booking and leaves no overlap when a player books at the same time', async () => {
  const slot = await seedSlot({ complex, pitch });
  const player = await createTestUser();

  const [booking, templateChange] = await Promise.allSettled([
    callFunction('bookSlot', player, createBookingInput(slot)),
    saveSlotTemplate(createSlotTemplate({ slotDurationMinutes: 90 })),
  ]);

  expect(templateChange.status).toBe('fulfilled');
  expect([booking.reason?.details.reason, await readTimetable()]).toEqual(
    booking.status === 'fulfilled'
      ? [undefined, ['19:00 booked']]
      : ['not-found', ['18:00 free', '19:30 free']],
  );
});

it('names the two days when Sunday closes after Monday opens', async () => {
  const weeklyHours = [
    { weekday: 1, opensAt: '01:00', closesAt: '12:00' },
    { weekday: 7, opensAt: '18:00', closesAt: '02:00' },
  ];

  await expectDomainError(
    saveSlotTemplate({ slotDurationMinutes: 60, weeklyHours }),
    'invalid-input',
    { field: 'weeklyHours', fieldMessage: 'Sunday closes after Monday opens at 01:00.' },
  );
});

it('accepts days that close exactly when the next one opens', async () => {
  await saveSlotTemplate(
    createSlotTemplate({ opensAt: '06:00', closesAt: '06:00', slotDurationMinutes: 180 }),
  );

  expect(await readDocument(`complexes/${complex.id}`)).toMatchObject({ isListed: true });
});

const MONDAY_HOURS = { weekday: 1, opensAt: '18:00', closesAt: '21:00' };

it.each([
  ['slotDurationMinutes', 29],
  ['slotDurationMinutes', 181],
  ['weeklyHours', undefined],
  ['weeklyHours', 'daily'],
  ['weeklyHours', [null]],
  ['weeklyHours', [MONDAY_HOURS, MONDAY_HOURS]],
  ['weeklyHours', [{ ...MONDAY_HOURS, weekday: 0 }]],
  ['weeklyHours', [{ ...MONDAY_HOURS, opensAt: '9am' }]],
])('rejects %s = %j with invalid-input', async (field, value) => {
  await expectDomainError(
    saveSlotTemplate({ ...createSlotTemplate(), [field]: value }),
    'invalid-input',
    { field },
  );
});
