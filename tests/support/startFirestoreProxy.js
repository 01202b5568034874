import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { getPorts, HOST } from '../../dev/emulators/settings.js';

/** Forwards to the Firestore emulator while reachable. Pass `ports` to `createTestClient`. */
export async function startFirestoreProxy() {
  const sockets = new Set();
  let isReachable = true;
  const server = createServer(socket => {
    if (isReachable) {
      sockets.add(socket);
      pipeline(socket, connect(getPorts().firestore, HOST), socket, () => sockets.delete(socket));
    } else {
      socket.destroy();
    }
  });
  await once(server.listen(0, HOST), 'listening');

  function setReachable(value) {
    isReachable = value;
    sockets.forEach(socket => socket.destroy());
  }

  return {
    ports: { ...getPorts(), firestore: server.address().port },
    setReachable,
    close() {
      setReachable(false);
      server.close();
    },
  };
}
