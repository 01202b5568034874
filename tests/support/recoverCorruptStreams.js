import { onLog } from 'firebase/app';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

/**
 * The Firestore emulator can interleave two updates on one gRPC stream. The Node SDK reads the
 * corrupt frame as RESOURCE_EXHAUSTED and backs off for a minute, so this restarts the streams of
 * `getConnectedClients()` at once. Phones use another transport.
 */
export function recoverCorruptStreams(getConnectedClients) {
  onLog(
    ({ message }) => {
      if (message.includes('Using maximum backoff delay')) {
        for (const { firestore } of getConnectedClients()) {
          disableNetwork(firestore);
          enableNetwork(firestore);
        }
      }
    },
    { level: 'error' },
  );
}
