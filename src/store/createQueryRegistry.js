import {
  queryFailed,
  queryReleased,
  queryRetried,
  resultReceived,
  resultRemoved,
} from './cacheSlice';
import { listenToDocument, listenToPagedQuery, listenToQuery } from './listeners';

function selectListener({ path, pageSize }) {
  if (path) {
    return listenToDocument;
  }
  return pageSize ? listenToPagedQuery : listenToQuery;
}

/** Holds one Firestore listener per descriptor key, for as long as it has a subscriber. */
export function createQueryRegistry({ firestore, dispatch }) {
  const entriesByKey = new Map();

  function startListener(entry) {
    const { descriptor } = entry;
    const { key } = descriptor;
    entry.hasFailed = false;
    entry.listener = selectListener(descriptor)(firestore, descriptor, {
      onResult: result =>
        entriesByKey.get(key) === entry &&
        dispatch(resultReceived({ key, receivedAt: Date.now(), ...result })),
      onError: ({ code }) => {
        entry.hasFailed = true;
        if (code === 'permission-denied' && !descriptor.path) {
          dispatch(resultRemoved(key));
        }
        dispatch(queryFailed({ key, code }));
      },
    });
  }

  /** Firestore ends a listener at its first error; this starts it again. */
  function retry(key) {
    const entry = entriesByKey.get(key);
    if (entry?.hasFailed) {
      dispatch(queryRetried(key));
      startListener(entry);
    }
  }

  function subscribe(descriptor) {
    const { key } = descriptor;
    if (entriesByKey.has(key)) {
      retry(key);
    } else {
      entriesByKey.set(key, { descriptor, subscriberCount: 0 });
      startListener(entriesByKey.get(key));
    }
    const entry = entriesByKey.get(key);
    entry.subscriberCount += 1;

    return function unsubscribe() {
      entry.subscriberCount -= 1;
      if (entry.subscriberCount === 0) {
        entry.listener.unsubscribe();
        entriesByKey.delete(key);
        dispatch(queryReleased({ key, releasedAt: Date.now() }));
      }
    };
  }

  return { subscribe, retry, loadMore: key => entriesByKey.get(key).listener.loadMore() };
}
