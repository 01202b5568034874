import { createCallable } from '../core/createCallable.js';
import { parseRequiredSnapshot, parseSnapshot } from '../core/documents.js';
import { DomainError } from '../domain/index.js';
import { getAllById } from './getAllById.js';

// Regenerating 30 pitches reads and writes thousands of slots, too close to the default limits.
const OPTIONS = { timeoutSeconds: 300, memory: '512MiB' };

/** Like `createCallable`, but refuses a caller whose role is not `manager`. */
export function createManagerCallable(dependencies, { schema, handler }) {
  return createCallable(dependencies, {
    schema,
    options: OPTIONS,
    handler(context, input) {
      if (context.profile.role !== 'manager') {
        throw new DomainError('permission-denied', `role of ${context.userId} is not manager`);
      }
      return handler(context, input);
    },
  });
}

/** Returns the complex in `snapshot`, or throws unless it exists and `userId` manages it. */
export function parseManagedComplex(snapshot, userId) {
  const complex = parseRequiredSnapshot(snapshot);
  if (complex.managerId !== userId) {
    throw new DomainError('permission-denied', `${userId} is not managerId of ${complex.id}`);
  }
  return complex;
}

export async function getManagedComplex({ db, userId }, transaction, complexId) {
  return parseManagedComplex(await transaction.get(db.doc(`complexes/${complexId}`)), userId);
}

/** Reads a complex of the caller's together with all its pitches. */
export async function getManagedComplexWithPitches(context, transaction, complexId) {
  const complex = await getManagedComplex(context, transaction, complexId);
  const pitches = await transaction.get(
    context.db.collection('pitches').where('complexId', '==', complexId),
  );
  return { complex, pitches: pitches.docs.map(parseSnapshot) };
}

/** Reads the complexes that `slots` belong to, or throws unless the caller manages them all. */
export async function getManagedComplexes({ db, userId }, transaction, slots) {
  const complexIds = slots.map(slot => slot.complexId);
  const snapshots = await getAllById({ db, transaction }, 'complexes', complexIds);
  return snapshots.map(snapshot => parseManagedComplex(snapshot, userId));
}
