// The entry of the browser preview's phone. `getDevicePath` builds this page's address.
import { createNavigationContainerRef } from '@react-navigation/native';
import { browserSessionPersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { signInWithGoogleToken } from '../../../src/features/auth/authApi.js';
import { createFirebaseClient } from '../../../src/services/createFirebaseClient.js';
import { connectEmulators } from '../../emulators/connectEmulators.js';
import { DEFAULT_PORTS, FIREBASE_OPTIONS, getPorts } from '../../emulators/settings.js';
import { createFakeIdToken } from '../../fakes/createFakeIdToken.js';
import { parseLaunchOptions } from '../launchOptions.js';
import { createDevice } from './createDevice.js';
import { createPreviewServices } from './createPreviewServices.js';
import { PreviewPhone } from './PreviewPhone.js';
import { simulateFontScale } from './simulateFontScale.js';

const { account, shouldSignIn, settings } = parseLaunchOptions(location.hash);
const device = createDevice(settings);
const navigationRef = createNavigationContainerRef();
Object.assign(window, { device, navigationRef });
simulateFontScale(device);

async function startApp() {
  // Named after the account, so that each account keeps its own session.
  const firebase = createFirebaseClient({
    options: FIREBASE_OPTIONS,
    persistence: browserSessionPersistence,
    name: account.id,
  });
  connectEmulators(firebase, {
    host: location.hostname,
    ports: getPorts(Number(location.port) - DEFAULT_PORTS.preview),
  });
  if (shouldSignIn) {
    await signInWithGoogleToken(firebase, createFakeIdToken(account));
  }

  AppRegistry.registerComponent('Preview', () => PreviewPhone);
  AppRegistry.runApplication('Preview', {
    rootTag: document.getElementById('root'),
    initialProps: { navigationRef, services: createPreviewServices({ firebase, device, account }) },
  });
}

startApp();
