import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { createFirebaseClient } from './createFirebaseClient';
import { createLocalNotifications } from './createLocalNotifications';
import { createLocation } from './createLocation';
import { createNetwork } from './createNetwork';
import { createPushGateway } from './createPushGateway';
import { imageCapture } from './imageCapture';
import { links } from './links';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';
import { AndroidTimePicker } from './timePicker/AndroidTimePicker';
import { IosTimePicker } from './timePicker/IosTimePicker';

/** Returns a phone's real services, except `config` and `googleSignIn`, which the entry adds. */
export function createDeviceServices(firebaseOptions) {
  const storage = createAsyncStorage('five-side');
  const firebase = createFirebaseClient({
    options: firebaseOptions,
    persistence: getReactNativePersistence(storage),
  });
  const localNotifications = createLocalNotifications();
  return {
    firebase,
    storage,
    network: createNetwork(),
    location: createLocation(),
    photoPicker,
    shareSheet,
    clipboard: { copy: async text => Clipboard.setString(text) },
    imageCapture,
    links,
    TimePicker: Platform.select({ android: AndroidTimePicker, ios: IosTimePicker }),
    localNotifications,
    pushGateway: createPushGateway({ firebase, localNotifications }),
  };
}
