import { createSlotTemplate, MANAGER_ID, PITCH_IDS } from '../seedSimulation.js';

/** `getData(step)` returns the callable's arguments, or a falsy value to skip the action. */
function createManagerAction(name, weight, getData) {
  return {
    name,
    weight,
    createRequest(step) {
      const data = getData(step);
      return data && { userId: MANAGER_ID, data };
    },
  };
}

export const MANAGER_ACTIONS = [
  createManagerAction(
    'markMatchPlayed',
    3,
    ({ startedMatch }) => startedMatch && { matchId: startedMatch.id },
  ),
  createManagerAction('cancelMatch', 2, ({ random, match, startedMatch }) => {
    const target = random.pickItem([match, startedMatch]);
    return target && { matchId: target.id, cancellationReason: 'The pitch is flooded.' };
  }),
  createManagerAction(
    'blockSlots',
    3,
    ({ slot }) => slot && { slotIds: [slot.id], note: 'Phone booking' },
  ),
  createManagerAction(
    'unblockSlots',
    2,
    ({ slots }) => slots.length > 0 && { slotIds: slots.map(slot => slot.id) },
  ),
  createManagerAction('saveSlotTemplate', 1, ({ random, complex }) => ({
    complexId: complex.id,
    ...createSlotTemplate({
      opensAt: random.pickItem(['19:30', '20:00']),
      closesAt: random.pickItem(['23:30', '01:00']),
      slotDurationMinutes: random.pickItem([60, 90]),
    }),
  })),
  createManagerAction('savePitch', 1, ({ random, complex }) => ({
    complexId: complex.id,
    pitchId: random.pickItem(PITCH_IDS),
    name: `Pitch ${random.drawInteger(1, 9)}`,
    pricePerSlot: random.pickItem([62.5, 80]),
    active: random.drawBoolean(0.8),
  })),
  createManagerAction('addClosure', 1, ({ random, complex, businessDate }) => ({
    complexId: complex.id,
    closureId: random.drawId(),
    startDate: businessDate,
    endDate: businessDate,
    pitchIds: [random.pickItem(PITCH_IDS)],
  })),
  createManagerAction(
    'removeClosure',
    1,
    ({ complex }) =>
      complex.closures.length > 0 && {
        complexId: complex.id,
        closureId: complex.closures.at(-1).id,
      },
  ),
];
