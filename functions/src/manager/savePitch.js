import { runTransaction } from '../core/runTransaction.js';
import {
  createInvalidInputError,
  DomainError,
  getListingFields,
  LIMITS,
  pitchSchema,
} from '../domain/index.js';
import { regenerateSlots } from '../slots/regenerateSlots.js';
import { createManagerCallable, getManagedComplexWithPitches } from './managerAccess.js';
import { assertNoMatches, getUpcomingMatchesQuery, updateMatchNames } from './upcomingMatches.js';

async function assertPitchIsAbsent(transaction, reference, complexId) {
  if ((await transaction.get(reference)).exists) {
    throw new DomainError('permission-denied', `${reference.path} is not in complex ${complexId}`);
  }
}

function assertCanAddPitch(pitches) {
  if (pitches.length >= LIMITS.maxPitchesPerComplex) {
    throw createInvalidInputError(
      'pitchId',
      `A complex can have up to ${LIMITS.maxPitchesPerComplex} pitches.`,
    );
  }
}

async function applyChangeToMatches(db, transaction, { storedPitch, pitch }) {
  const matchesQuery = getUpcomingMatchesQuery(db, pitch.complexId).where(
    'pitchId',
    '==',
    pitch.id,
  );
  if (storedPitch.active && !pitch.active) {
    await assertNoMatches(transaction, matchesQuery, 'pitch');
  }
  if (storedPitch.name !== pitch.name) {
    await updateMatchNames(transaction, matchesQuery, { pitchName: pitch.name });
  }
}

/**
 * `newPitchId` is an optional client-made id, which makes a retried creation idempotent.
 * An omitted `peakPriceRule` keeps the stored rule, and null removes it.
 */
async function savePitch(context, { pitchId, newPitchId, ...fields }) {
  const { db } = context;
  const { complexId } = fields;
  const id = pitchId ?? newPitchId ?? db.collection('pitches').doc().id;
  const reference = db.doc(`pitches/${id}`);

  await runTransaction(db, async transaction => {
    const { complex, pitches } = await getManagedComplexWithPitches(
      context,
      transaction,
      complexId,
    );
    const storedPitch = pitches.find(candidate => candidate.id === id);
    const pitch = { id, peakPriceRule: null, ...storedPitch, ...fields };
    if (storedPitch) {
      await applyChangeToMatches(db, transaction, { storedPitch, pitch });
    } else {
      await assertPitchIsAbsent(transaction, reference, complexId);
      if (pitchId) {
        throw new DomainError('not-found', `${reference.path} does not exist`);
      }
      assertCanAddPitch(pitches);
    }
    const otherPitches = pitches.filter(candidate => candidate !== storedPitch);
    transaction.set(reference, pitch);
    transaction.update(
      db.doc(`complexes/${complexId}`),
      getListingFields(complex, [...otherPitches, pitch]),
    );
  });

  await regenerateSlots(context, { complexId, pitchIds: [id] });
  return { pitchId: id };
}

export function createSavePitch(dependencies) {
  return createManagerCallable(dependencies, { schema: pitchSchema, handler: savePitch });
}
