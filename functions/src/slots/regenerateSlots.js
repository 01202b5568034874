import { parseRequiredSnapshot, parseSnapshot } from '../core/documents.js';
import {
  DAY_MS,
  getGeneratedDates,
  getSlotChanges,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
} from '../domain/index.js';
import { writePlannedSlot } from './writePlannedSlot.js';

const MAX_SLOT_DURATION_MS = LIMITS.maxSlotDurationMinutes * MINUTE_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Selects every slot of the pitch that can still be running at `time`, and all later ones. */
function querySlotsFrom(db, pitchId, time) {
  return db
    .collection('slots')
    .where('pitchId', '==', pitchId)
    .where('startsAt', '>', new Date(time - MAX_SLOT_DURATION_MS));
}

/** The range covers the date and its night in every time zone, as the complex's may have changed. */
function querySlotsNearDate(db, pitchId, businessDate) {
  const utcMidnight = Date.parse(businessDate);
  const rangeEnd = new Date(utcMidnight + 2 * DAY_MS + MAX_UTC_OFFSET_MS);
  const rangeStart = utcMidnight - MAX_UTC_OFFSET_MS;
  return querySlotsFrom(db, pitchId, rangeStart).where('startsAt', '<', rangeEnd);
}

function regenerateDate({ db, clock }, { complexId, pitchId, businessDate }) {
  return db.runTransaction(async transaction => {
    const [complex, pitch] = await transaction.getAll(
      db.doc(`complexes/${complexId}`),
      db.doc(`pitches/${pitchId}`),
    );
    const slots = await transaction.get(querySlotsNearDate(db, pitchId, businessDate));
    const { slotsToWrite, slotsToDelete } = getSlotChanges({
      complex: parseRequiredSnapshot(complex),
      pitch: parseRequiredSnapshot(pitch),
      businessDate,
      storedSlots: slots.docs.map(parseSnapshot),
      now: clock.now(),
    });
    slotsToDelete.forEach(slot => transaction.delete(db.doc(`slots/${slot.id}`)));
    slotsToWrite.forEach(slot => writePlannedSlot({ db, transaction }, slot));
  });
}

/** One read outside any transaction, so that a pitch that follows its plan costs no lock or write. */
async function findOutdatedDates({ db, clock }, { complex, pitch }) {
  const now = clock.now();
  const storedSlots = (await querySlotsFrom(db, pitch.id, now).get()).docs.map(parseSnapshot);
  // After a change of hours or time zone, stored slots can lie outside the generated dates.
  const businessDates = new Set([
    ...getGeneratedDates(complex, now),
    ...storedSlots.map(slot => slot.businessDate),
  ]);
  return [...businessDates].filter(businessDate => {
    const changes = getSlotChanges({ complex, pitch, businessDate, storedSlots, now });
    return changes.slotsToWrite.length > 0 || changes.slotsToDelete.length > 0;
  });
}

/**
 * Makes the complex's future slots follow its hours, prices and closures. Booked slots, slots that
 * the manager blocked and started slots stay. `pitchIds` and `businessDates` narrow the work.
 */
export async function regenerateSlots(context, { complexId, pitchIds, businessDates }) {
  const { db } = context;
  const [complexSnapshot, pitchSnapshots] = await Promise.all([
    db.doc(`complexes/${complexId}`).get(),
    db.collection('pitches').where('complexId', '==', complexId).get(),
  ]);
  const complex = parseRequiredSnapshot(complexSnapshot);
  const pitches = pitchSnapshots.docs.map(parseSnapshot);

  for (const pitch of pitches.filter(({ id }) => pitchIds?.includes(id) ?? true)) {
    const outdatedDates = await findOutdatedDates(context, { complex, pitch });
    // Neighbouring dates read each other's slots, so parallel transactions would contend.
    for (const businessDate of outdatedDates.filter(
      date => businessDates?.includes(date) ?? true,
    )) {
      await regenerateDate(context, { complexId, pitchId: pitch.id, businessDate });
    }
  }
}
