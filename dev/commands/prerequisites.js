import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';
import { getPorts, HOST } from '../emulators/settings.js';
import { CommandError } from './CommandError.js';
import { findExecutable } from './findExecutable.js';

const MIN_JAVA_VERSION = 17;

async function getJavaVersion() {
  const { stderr = '' } = await execa('java', ['-version'], { reject: false });
  return Number(stderr.match(/version "(\d+)/)?.[1] ?? 0);
}

export async function checkEmulatorPrerequisites() {
  if (!findExecutable('firebase')) {
    throw new CommandError(
      'The Firebase CLI is not on PATH. Run: npm install -g firebase-tools@14',
    );
  }
  if ((await getJavaVersion()) < MIN_JAVA_VERSION) {
    throw new CommandError(
      `The Firestore emulator needs Java ${MIN_JAVA_VERSION} or later on PATH. Install a JDK.`,
    );
  }
}

/** Throws unless every port in `names`, which are keys of `getPorts()`, can be bound. */
export async function checkPorts(names) {
  for (const name of names) {
    const port = getPorts()[name];
    const server = createServer().listen(port, HOST);
    try {
      await once(server, 'listening');
    } catch (error) {
      throw new CommandError(
        error.code === 'EADDRINUSE'
          ? `Port ${port} (${name}) is in use. Stop its process, or set PORT_OFFSET=1000 to shift all ports.`
          : `Port ${port} (${name}) cannot be bound on ${HOST}: ${error.code}.`,
      );
    }
    await once(server.close(), 'close');
  }
}
