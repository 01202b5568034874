import { useEffect, useState } from 'react';
import { useAppState } from '../../../hooks/useAppState';
import { useServices } from '../../../services/ServicesContext';

/** `isMissing` follows the phone's settings, and is false until they have been read. */
export function useNotificationPermission() {
  const { localNotifications, pushGateway } = useServices();
  const appState = useAppState();
  const [isGranted, setIsGranted] = useState(true);
  const [isRefused, setIsRefused] = useState(false);

  useEffect(() => {
    localNotifications.hasPermission().then(setIsGranted);
  }, [localNotifications, appState]);

  async function requestPermission() {
    const isNowGranted = await pushGateway.register();
    setIsGranted(isNowGranted);
    setIsRefused(!isNowGranted);
  }

  return { isMissing: !isGranted, isRefused, requestPermission };
}
