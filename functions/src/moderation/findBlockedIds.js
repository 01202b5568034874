import { getSnapshots } from '../core/documents.js';

/** Returns those of `otherIds` who block `userId` or whom `userId` blocks. */
export async function findBlockedIds(scope, userId, otherIds) {
  const snapshots = await getSnapshots(
    scope,
    otherIds.flatMap(otherId => [`blocks/${userId}_${otherId}`, `blocks/${otherId}_${userId}`]),
  );
  return otherIds.filter(
    (_, index) => snapshots[2 * index].exists || snapshots[2 * index + 1].exists,
  );
}
