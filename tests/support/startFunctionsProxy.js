import { EventEmitter, once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { pipeline } from 'node:stream';
import { getPorts, HOST } from '../../dev/emulators/settings.js';

/**
 * Forwards to the Functions emulator. Pass the result to `createTestClient`. Each fault applies to
 * the next call, and resolves once it has happened.
 */
export async function startFunctionsProxy() {
  const faults = new EventEmitter();
  const server = createServer((request, response) => {
    if (faults.emit('request', response)) {
      return;
    }
    const { url: path, method, headers } = request;
    const options = { host: HOST, port: getPorts().functions, path, method, headers, agent: false };
    const upstream = sendRequest(options, reply => {
      if (faults.emit('reply', response)) {
        reply.resume();
      } else {
        reply.pipe(response.writeHead(reply.statusCode, reply.headers));
      }
    });
    pipeline(request, upstream, error => error && response.destroy());
  });
  await once(server.listen(0, HOST), 'listening');

  async function cutConnection(eventName) {
    const [response] = await once(faults, eventName);
    response.destroy();
  }

  return {
    ports: { ...getPorts(), functions: server.address().port },
    dropRequest: () => cutConnection('request'),
    dropReply: () => cutConnection('reply'),
    /** The call takes effect, and its connection stays open without an answer. */
    holdReply: () => once(faults, 'reply'),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
