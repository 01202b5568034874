import { formatTime, hasStarted } from '../common/index.js';
import { getIsoWeekday, getTemplateSlotTimes } from './openingHours.js';

const PLANNED_FIELDS = ['businessDate', 'price', 'status', 'closureId'];

function isInWallTimeRange(wallTime, { startsAt, endsAt }) {
  return startsAt < endsAt
    ? wallTime >= startsAt && wallTime < endsAt
    : wallTime >= startsAt || wallTime < endsAt;
}

function getSlotPrice({ complex, pitch, businessDate, startsAt }) {
  const rule = pitch.peakPriceRule;
  const isPeak =
    rule?.weekdays.includes(getIsoWeekday(businessDate)) &&
    isInWallTimeRange(formatTime(startsAt, complex.timezone), rule);
  return isPeak ? rule.price : pitch.pricePerSlot;
}

export function isCoveredByClosure({ startDate, endDate, pitchIds }, { pitchId, businessDate }) {
  const coversPitch = pitchIds.length === 0 || pitchIds.includes(pitchId);
  return coversPitch && startDate <= businessDate && businessDate <= endDate;
}

/**
 * Returns the slots that the current hours, prices and closures give for one pitch and date, as
 * slot documents plus `isClosed`. Planned slots of one pitch never overlap, even across dates.
 */
export function getPlannedSlots({ complex, pitch, businessDate }) {
  if (!pitch.active) {
    return [];
  }
  const closure = complex.closures?.find(entry =>
    isCoveredByClosure(entry, { pitchId: pitch.id, businessDate }),
  );
  return getTemplateSlotTimes(complex, businessDate).map(({ startsAt, endsAt }) => ({
    id: `${pitch.id}_${startsAt}_${endsAt}`,
    complexId: complex.id,
    pitchId: pitch.id,
    businessDate,
    startsAt,
    endsAt,
    price: getSlotPrice({ complex, pitch, businessDate, startsAt }),
    status: closure ? 'blocked' : 'free',
    ...(closure && { closureId: closure.id }),
    isClosed: Boolean(closure),
  }));
}

function isRewritable(slot, now) {
  const isBlockedByClosure = slot.status === 'blocked' && Boolean(slot.closureId);
  return !hasStarted(slot, now) && (slot.status === 'free' || isBlockedByClosure);
}

function overlapsAny(slot, otherSlots) {
  return otherSlots.some(other => slot.startsAt < other.endsAt && other.startsAt < slot.endsAt);
}

function includesEqualSlot(slots, expectedSlot) {
  const slot = slots.find(({ id }) => id === expectedSlot.id);
  return Boolean(slot) && PLANNED_FIELDS.every(field => slot[field] === expectedSlot[field]);
}

/**
 * Returns the writes that make one pitch and date follow the plan. `storedSlots` must hold the
 * pitch's slots of that date and every slot that can overlap them.
 */
export function getSlotChanges({ complex, pitch, businessDate, storedSlots, now }) {
  const fixedSlots = storedSlots.filter(slot => !isRewritable(slot, now));
  const expectedSlots = getPlannedSlots({ complex, pitch, businessDate }).filter(
    slot => !hasStarted(slot, now) && !overlapsAny(slot, fixedSlots),
  );
  const expectedIds = new Set(expectedSlots.map(({ id }) => id));
  // A slot of another date that overlaps an expected slot is left over from an earlier plan.
  const isObsolete = slot =>
    !expectedIds.has(slot.id) &&
    (slot.businessDate === businessDate || overlapsAny(slot, expectedSlots));

  return {
    slotsToWrite: expectedSlots.filter(slot => !includesEqualSlot(storedSlots, slot)),
    slotsToDelete: storedSlots.filter(slot => isRewritable(slot, now) && isObsolete(slot)),
  };
}
