import { DEV_CONFIG } from '../devConfig.js';
import { createFakeLinks } from './createFakeLinks.js';
import { createFakeLocalNotifications } from './createFakeLocalNotifications.js';
import { createFakeNetwork } from './createFakeNetwork.js';
import { createFakeStorage } from './createFakeStorage.js';
import { FakeTimePicker } from './FakeTimePicker.js';

/** Every service except `firebase` and `pushGateway`. Each prompt is refused or cancelled. */
export function createFakeServices() {
  const sharedItems = [];
  const copiedTexts = [];
  return {
    config: DEV_CONFIG,
    storage: createFakeStorage(),
    network: createFakeNetwork(),
    links: createFakeLinks(),
    localNotifications: createFakeLocalNotifications(),
    googleSignIn: { signIn: async () => null, signOut: async () => {} },
    location: { getCurrentPosition: async () => null },
    photoPicker: { pickPhoto: async () => null },
    shareSheet: { sharedItems, share: async item => void sharedItems.push(item) },
    clipboard: { copiedTexts, copy: text => void copiedTexts.push(text) },
    imageCapture: {
      capture: async (_, { width, height }) => `file:///capture-${width}x${height}.png`,
    },
    TimePicker: FakeTimePicker,
  };
}
