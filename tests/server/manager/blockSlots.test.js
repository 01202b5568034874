import { createId, createTestUser, getLocalTime, seedSlot } from '../../../dev/factories/index.js';
import { readCollection, readDocument, updateDocument } from '../../support/database.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';
import { createBookingInput, createSlotTemplate, seedManagedComplex } from './fixtures.js';

const { callFunction, clock } = setUpTestServer();
let manager, complex, pitch, slot;

beforeEach(async () => {
  ({ manager, complex, pitch } = await seedManagedComplex());
  slot = await seedSlot({ complex, pitch });
});

function blockSlots(fields) {
  return callFunction('blockSlots', manager, { slotIds: [slot.id], ...fields });
}

function unblockSlot() {
  return callFunction('unblockSlots', manager, { slotIds: [slot.id] });
}

function readSlot() {
  return readDocument(`slots/${slot.id}`);
}

describe('blockSlots', () => {
  it('blocks each slot and stores the note outside the slot', async () => {
    const laterSlot = await seedSlot({ complex, pitch, startsAt: getLocalTime(3, 20) });
    await blockSlots({ slotIds: [slot.id, laterSlot.id], note: 'Mr Diallo' });

    const blockedSlots = await readCollection('slots', { pitchId: pitch.id, status: 'blocked' });
    expect(blockedSlots).toHaveLength(2);
    expect(JSON.stringify(blockedSlots)).not.toContain('Diallo');
    expect(await readDocument(`slotNotes/${laterSlot.id}`)).toMatchObject({
      managerId: manager.id,
      complexId: complex.id,
      businessDate: slot.businessDate,
      note: 'Mr Diallo',
    });
  });

  it('records a phone booking that has no note', async () => {
    await blockSlots({ isPhoneBooking: true });

    expect(await readDocument(`slotNotes/${slot.id}`)).toMatchObject({ isPhoneBooking: true });
  });

  it('replaces the note of a blocked slot', async () => {
    await blockSlots({ note: 'Mr Diallo' });
    await blockSlots({ note: 'Mr Diallo, paid' });

    expect(await readDocument(`slotNotes/${slot.id}`)).toMatchObject({ note: 'Mr Diallo, paid' });
  });

  it('blocks nothing when one of the slots is booked', async () => {
    const startsAt = getLocalTime(3, 20);
    const bookedSlot = await seedSlot({ complex, pitch, startsAt, status: 'booked' });

    await expectDomainError(blockSlots({ slotIds: [slot.id, bookedSlot.id] }), 'slot-unavailable');
    expect(await readSlot()).toMatchObject({ status: 'free' });
  });

  it('blocks a slot in progress', async () => {
    clock.setTime(slot.endsAt - 1);
    await blockSlots();

    expect(await readSlot()).toMatchObject({ status: 'blocked' });
  });

  it('rejects a slot that has ended with slot-started', async () => {
    clock.setTime(slot.endsAt);

    await expectDomainError(blockSlots(), 'slot-started');
  });

  it('rejects an unknown slot with not-found', async () => {
    await expectDomainError(blockSlots({ slotIds: [createId()] }), 'not-found');
  });

  it('has one winner against a simultaneous booking', async () => {
    const player = await createTestUser();

    const [booking, blocking] = await Promise.allSettled([
      callFunction('bookSlot', player, createBookingInput(slot)),
      blockSlots(),
    ]);

    const [status, loser] = booking.value ? ['booked', blocking] : ['blocked', booking];
    expect(loser.reason.details.reason).toBe('slot-unavailable');
    expect(await readSlot()).toMatchObject({ status });
  });

  it.each([
    ['slotIds', 'is empty', []],
    ['slotIds', 'holds a path', ['a/b']],
    ['slotIds', 'has 201 entries', Array.from({ length: 201 }, createId)],
    ['note', 'has 201 characters', 'x'.repeat(201)],
  ])('rejects with invalid-input when %s %s', async (field, _, value) => {
    await expectDomainError(blockSlots({ [field]: value }), 'invalid-input', { field });
  });
});

describe('unblockSlots', () => {
  it('frees the slot at the current price and deletes its note', async () => {
    await blockSlots({ note: 'Mr Diallo' });
    await updateDocument(`pitches/${pitch.id}`, { pricePerSlot: 90 });
    await unblockSlot();

    expect(await readSlot()).toMatchObject({ status: 'free', price: 90 });
    expect(await readDocument(`slotNotes/${slot.id}`)).toBeNull();
  });

  it('deletes a slot outside the current hours, and succeeds when repeated', async () => {
    await blockSlots();
    await updateDocument(`complexes/${complex.id}`, {
      slotTemplate: createSlotTemplate({ opensAt: '09:00', closesAt: '12:00' }),
    });
    await unblockSlot();
    await unblockSlot();

    expect(await readSlot()).toBeNull();
  });

  it('leaves a booked slot booked', async () => {
    await updateDocument(`slots/${slot.id}`, { status: 'booked' });
    await unblockSlot();

    expect(await readSlot()).toMatchObject({ status: 'booked' });
  });
});
