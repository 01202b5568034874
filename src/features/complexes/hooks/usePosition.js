import { useEffect, useEffectEvent, useState } from 'react';
import { useSnackbar } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useSetting } from '../../profile/settingsSlice';

/** Reads the phone's position while the `isLocationEnabled` setting is on. A refusal turns it off. */
export function usePosition() {
  const { location } = useServices();
  const showSnackbar = useSnackbar();
  const [isEnabled, setIsEnabled] = useSetting('isLocationEnabled');
  const [position, setPosition] = useState(null);
  const [isLocating, setIsLocating] = useState(false);

  async function enableLocation() {
    setIsLocating(true);
    try {
      const currentPosition = await location.getCurrentPosition();
      setPosition(currentPosition);
      setIsEnabled(currentPosition !== null);
      if (!currentPosition) {
        showSnackbar("Allow location in your phone's settings to see the nearest first.");
      }
    } catch {
      showSnackbar("Couldn't find your location. Check that it's turned on.");
    } finally {
      setIsLocating(false);
    }
  }

  function disableLocation() {
    setPosition(null);
    setIsEnabled(false);
  }

  const restorePosition = useEffectEvent(() => isEnabled && enableLocation());
  useEffect(() => {
    restorePosition();
  }, []);

  return { position, isLocating, enableLocation, disableLocation };
}
