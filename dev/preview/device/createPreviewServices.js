import { createPushGateway } from '../../../src/services/createPushGateway.js';
import { imageCapture } from '../../../src/services/imageCapture.js';
import { photoPicker } from '../../../src/services/photoPicker.js';
import { DEV_CONFIG } from '../../devConfig.js';
import { createFakeIdToken } from '../../fakes/createFakeIdToken.js';
import { createPreviewNotifications } from './createPreviewNotifications.js';
import { PreviewTimePicker } from './PreviewTimePicker.js';

const CENTRE_OF_MONTEVIDEO = { lat: -34.9011, lng: -56.1645 };

/** Session storage belongs to one tab, so that two tabs act as two phones. */
function createStorage(account) {
  const getKey = key => `${account.id}:${key}`;
  return {
    getItem: async key => sessionStorage.getItem(getKey(key)),
    setItem: async (key, value) => sessionStorage.setItem(getKey(key), value),
    removeItem: async key => sessionStorage.removeItem(getKey(key)),
  };
}

function createNetwork(device) {
  return {
    subscribe(listener) {
      let reportedValue;
      function reportChange() {
        const isConnected = device.getState().settings.network === 'online';
        if (isConnected !== reportedValue) {
          reportedValue = isConnected;
          listener(isConnected);
        }
      }
      reportChange();
      return device.subscribe(reportChange);
    },
  };
}

export function createPreviewServices({ firebase, device, account }) {
  const localNotifications = createPreviewNotifications(device);

  /** Resolves to `value` when the setting `name` is granted, else to null or an error. */
  async function getOutcome(name, value, { failsWhen }) {
    const setting = device.getState().settings[name];
    if (setting === failsWhen) {
      throw new Error(`The preview's ${name} setting is "${setting}"`);
    }
    return setting === 'granted' ? value : null;
  }

  return {
    firebase,
    config: DEV_CONFIG,
    storage: createStorage(account),
    network: createNetwork(device),
    googleSignIn: {
      signIn: () =>
        getOutcome('googleSignIn', createFakeIdToken(account), { failsWhen: 'refused' }),
      async signOut() {},
    },
    location: {
      getCurrentPosition: () =>
        getOutcome('location', CENTRE_OF_MONTEVIDEO, { failsWhen: 'unavailable' }),
    },
    photoPicker,
    shareSheet: {
      async share({ message, imageUri }) {
        device.addEntry({ kind: 'shared', body: message, imageUri });
      },
    },
    clipboard: {
      async copy(text) {
        device.addEntry({ kind: 'copied', body: text });
        await navigator.clipboard.writeText(text);
      },
    },
    imageCapture,
    links: {
      getInitialUrl: async () => null,
      subscribe: device.onLink,
      async open(url) {
        device.addEntry({ kind: 'opened', body: url });
      },
    },
    TimePicker: PreviewTimePicker,
    localNotifications,
    pushGateway: createPushGateway({ firebase, localNotifications }),
  };
}
