import { doc, getDocsFromServer, limit, onSnapshot, query, startAfter } from 'firebase/firestore';
import { parseSnapshotsByPath } from './parseSnapshot';

// Each listener takes `(firestore, descriptor, { onResult, onError })` and returns `{ unsubscribe }`.

function getPaths(snapshots) {
  return snapshots.map(snapshot => snapshot.ref.path);
}

/** Offline, Firestore answers from its empty memory cache, which must not replace persisted data. */
function subscribeToServerSnapshots(source, onServerSnapshot, onError) {
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    snapshot => snapshot.metadata.fromCache || onServerSnapshot(snapshot),
    onError,
  );
}

export function listenToDocument(firestore, { path }, { onResult, onError }) {
  const unsubscribe = subscribeToServerSnapshots(
    doc(firestore, path),
    snapshot => onResult({ paths: [path], documentsByPath: parseSnapshotsByPath([snapshot]) }),
    error => {
      // Rules deny reading an absent document exactly as they deny lost access.
      if (error.code === 'permission-denied') {
        onResult({ paths: [path], documentsByPath: { [path]: null } });
      }
      onError(error);
    },
  );
  return { unsubscribe };
}

export function listenToQuery(firestore, { createQuery }, { onResult, onError }) {
  const unsubscribe = subscribeToServerSnapshots(
    createQuery(firestore),
    ({ docs }) => onResult({ paths: getPaths(docs), documentsByPath: parseSnapshotsByPath(docs) }),
    onError,
  );
  return { unsubscribe };
}

/** Keeps the first page live. `loadMore` reads the next page once, after the last document held. */
export function listenToPagedQuery(firestore, { createQuery, pageSize }, { onResult, onError }) {
  const baseQuery = createQuery(firestore);
  let snapshots = [];
  let hasMore = false;

  function publishResult(changedSnapshots) {
    onResult({
      paths: getPaths(snapshots),
      documentsByPath: parseSnapshotsByPath(changedSnapshots),
      hasMore,
    });
  }

  function receiveFirstPage({ docs }) {
    const isFullPage = docs.length === pageSize;
    const firstPagePaths = getPaths(docs);
    const overlapIndex = isFullPage ? getPaths(snapshots).indexOf(firstPagePaths.at(-1)) : -1;
    if (overlapIndex === -1) {
      // Without an overlap, unread documents may lie between this page and the ones held.
      snapshots = docs;
      hasMore = isFullPage;
    } else {
      const laterSnapshots = snapshots
        .slice(overlapIndex + 1)
        .filter(snapshot => !firstPagePaths.includes(snapshot.ref.path));
      snapshots = [...docs, ...laterSnapshots];
    }
    publishResult(docs);
  }

  async function loadMore() {
    if (!hasMore) {
      return;
    }
    const cursor = snapshots.at(-1);
    const { docs } = await getDocsFromServer(query(baseQuery, startAfter(cursor), limit(pageSize)));
    if (snapshots.at(-1)?.id === cursor.id) {
      snapshots = [...snapshots, ...docs];
      hasMore = docs.length === pageSize;
      publishResult(docs);
    }
  }

  const unsubscribe = subscribeToServerSnapshots(
    query(baseQuery, limit(pageSize)),
    receiveFirstPage,
    onError,
  );
  return { unsubscribe, loadMore };
}
