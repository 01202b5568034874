import { parseRequiredSnapshot, parseSnapshot } from '../core/documents.js';
import { runTransaction } from '../core/runTransaction.js';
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

function listChangedSlotIds(input) {
  const { slotsToWrite, slotsToDelete } = getSlotChanges(input);
  return [...slotsToWrite, ...slotsToDelete].map(({ id }) => id);
}

/**
 * Returns the slots near the date, and locks only those that will change. That is enough: while
 * the complex and pitch are locked, any other writer adds only slots of the same plan.
 */
async function readSlotsToRegenerate({ db, transaction }, plan) {
  const query = querySlotsNearDate(db, plan.pitch.id, plan.businessDate);
  const storedSlots = (await query.get()).docs.map(parseSnapshot);
  const changedIds = listChangedSlotIds({ ...plan, storedSlots });
  if (changedIds.length === 0) {
    return storedSlots;
  }
  const lockedSlots = await transaction.getAll(...changedIds.map(id => db.doc(`slots/${id}`)));
  return [
    ...storedSlots.filter(({ id }) => !changedIds.includes(id)),
    ...lockedSlots.filter(snapshot => snapshot.exists).map(parseSnapshot),
  ];
}

function regenerateDate({ db, clock }, { complexId, pitchId, businessDate }) {
  return runTransaction(db, async transaction => {
    const snapshots = await transaction.getAll(
      db.doc(`complexes/${complexId}`),
      db.doc(`pitches/${pitchId}`),
    );
    const [complex, pitch] = snapshots.map(parseRequiredSnapshot);
    const plan = { complex, pitch, businessDate, now: clock.now() };
    const storedSlots = await readSlotsToRegenerate({ db, transaction }, plan);
    const { slotsToWrite, slotsToDelete } = getSlotChanges({ ...plan, storedSlots });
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
  return [...businessDates].filter(
    businessDate =>
      listChangedSlotIds({ complex, pitch, businessDate, storedSlots, now }).length > 0,
  );
}

async function regeneratePitch(context, { complex, pitch, businessDates }) {
  const outdatedDates = await findOutdatedDates(context, { complex, pitch });
  const selectedDates = outdatedDates.filter(date => businessDates?.includes(date) ?? true);
  // Neighbouring dates can change the same slot, so parallel transactions would contend.
  for (const businessDate of selectedDates) {
    await regenerateDate(context, { complexId: complex.id, pitchId: pitch.id, businessDate });
  }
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
  const pitches = pitchSnapshots.docs
    .map(parseSnapshot)
    .filter(({ id }) => pitchIds?.includes(id) ?? true);
  await Promise.all(
    pitches.map(pitch => regeneratePitch(context, { complex, pitch, businessDates })),
  );
}
