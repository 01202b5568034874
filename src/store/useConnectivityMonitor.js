import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import { backendReachabilityChanged, deviceConnectionChanged } from './connectivitySlice';

// A stream that reconnects within this time, as after returning to the app, is not reported.
const UNREACHABLE_DELAY_MS = 2000;

/** Firestore gets no connectivity events in React Native, so the device's are passed on to it. */
function monitorDeviceConnection({ firebase, network }, dispatch) {
  let wasConnected = true;
  return network.subscribe(isConnected => {
    if (isConnected !== wasConnected) {
      wasConnected = isConnected;
      dispatch(deviceConnectionChanged(isConnected));
      (isConnected ? enableNetwork : disableNetwork)(firebase.firestore);
    }
  });
}

/** Costs no request: the SDK shares the target with the session's own profile listener. */
function monitorBackendReachability({ firebase }, userId, dispatch) {
  let timer;
  const unsubscribe = onSnapshot(
    doc(firebase.firestore, 'profiles', userId),
    { includeMetadataChanges: true },
    {
      next({ metadata }) {
        clearTimeout(timer);
        if (metadata.fromCache) {
          timer = setTimeout(
            () => dispatch(backendReachabilityChanged(false)),
            UNREACHABLE_DELAY_MS,
          );
        } else {
          dispatch(backendReachabilityChanged(true));
        }
      },
      // The server answered, even though it refused.
      error: () => dispatch(backendReachabilityChanged(true)),
    },
  );
  return () => {
    unsubscribe();
    clearTimeout(timer);
    dispatch(backendReachabilityChanged(true));
  };
}

export function useConnectivityMonitor(userId) {
  const services = useServices();
  const dispatch = useDispatch();
  useEffect(() => monitorDeviceConnection(services, dispatch), [services, dispatch]);
  useEffect(
    () => (userId ? monitorBackendReachability(services, userId, dispatch) : undefined),
    [services, userId, dispatch],
  );
}
