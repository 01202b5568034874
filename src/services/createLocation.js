import { MINUTE_MS } from '@five-side/functions/domain';
import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 20_000, maximumAge: 15 * MINUTE_MS };

async function requestCoarseLocation() {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  return (await PermissionsAndroid.request(PERMISSIONS.ACCESS_COARSE_LOCATION)) === RESULTS.GRANTED;
}

function readPosition() {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      error =>
        error.code === error.PERMISSION_DENIED ? resolve(null) : reject(new Error(error.message)),
      POSITION_OPTIONS,
    );
  });
}

export function createLocation() {
  const isAndroid = Platform.OS === 'android';
  // On Android the library's own request includes fine location, which the app does not declare.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return {
    /** Asks for permission. Resolves to null when it is refused; rejects without a position. */
    async getCurrentPosition() {
      return isAndroid && !(await requestCoarseLocation()) ? null : readPosition();
    },
  };
}
