import { Timestamp } from 'firebase-admin/firestore';
import { DomainError } from '../domain/index.js';

/**
 * Returns `{ id, ...fields }` with top-level timestamps as epoch milliseconds, the form that
 * `domain/` takes, or null for an absent document. Write times back as `new Date(milliseconds)`.
 */
export function parseSnapshot(snapshot) {
  if (!snapshot.exists) {
    return null;
  }
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(fields), id: snapshot.id };
}

/** Like `parseSnapshot`, but throws `not-found` for an absent document. */
export function parseRequiredSnapshot(snapshot) {
  if (!snapshot.exists) {
    throw new DomainError('not-found', `${snapshot.ref.path} does not exist`);
  }
  return parseSnapshot(snapshot);
}

/** Reads `paths` in one round trip. Unlike `transaction.getAll`, it accepts an empty list. */
export async function getSnapshots({ db, transaction }, paths) {
  return paths.length > 0 ? transaction.getAll(...paths.map(path => db.doc(path))) : [];
}
