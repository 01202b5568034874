import { once } from 'node:events';
import express from 'express';
import Metro from 'metro';
import { CommandError } from '../../commands/CommandError.js';
import { getPorts, HOST } from '../../emulators/settings.js';
import { createMatchRouter } from './createMatchRouter.js';
import { createWebMetroConfig } from './createWebMetroConfig.js';

const DEVICE_BUNDLE_PATH = '/dev/preview/device/index.bundle?platform=web';

async function buildDeviceBundle(url) {
  const response = await fetch(`${url}${DEVICE_BUNDLE_PATH}`);
  if (!response.ok) {
    throw new CommandError(`The preview does not build: ${(await response.json()).message}`);
  }
  await response.body.cancel();
}

/**
 * Serves the dev panel at `/` and the app alone at `/device.html`, and resolves when the app's
 * bundle is built. The panel's match controls need an initialised Admin app.
 */
export async function startPreviewServer({ isWatching = false } = {}) {
  const port = getPorts().preview;
  const metro = await Metro.createConnectMiddleware(createWebMetroConfig(), { watch: isWatching });
  const server = express()
    .use(express.static('dev/preview/public'))
    .use('/fonts', express.static('src/assets/fonts'))
    .use(
      '/fonts',
      express.static('node_modules/@react-native-vector-icons/material-design-icons/fonts'),
    )
    .use('/api/matches', createMatchRouter())
    .use(metro.middleware)
    .listen(port, HOST);
  await once(server, 'listening');

  const url = `http://${HOST}:${port}`;
  await buildDeviceBundle(url);
  return { url };
}
