/** Replaces the slot document with one result of `getPlannedSlots`. */
export function writePlannedSlot({ db, transaction }, plannedSlot) {
  const { isClosed, startsAt, endsAt, ...fields } = plannedSlot;
  transaction.set(db.doc(`slots/${plannedSlot.id}`), {
    ...fields,
    startsAt: new Date(startsAt),
    endsAt: new Date(endsAt),
  });
}
