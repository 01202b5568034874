import { Timestamp } from 'firebase/firestore';

/**
 * Returns `{ id, ...fields }` with top-level timestamps as epoch milliseconds, or null for an
 * absent document.
 */
export function parseSnapshot(snapshot) {
  if (!snapshot.exists()) {
    return null;
  }
  const document = { ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id };
  for (const [name, value] of Object.entries(document)) {
    if (value instanceof Timestamp) {
      document[name] = value.toMillis();
    }
  }
  return document;
}

export function parseSnapshotsByPath(snapshots) {
  return Object.fromEntries(
    snapshots.map(snapshot => [snapshot.ref.path, parseSnapshot(snapshot)]),
  );
}
