import { useEffect, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { getGoogleDisplayName } from '../authApi';

/** Returns undefined until the name is known. */
export function useGoogleDisplayName() {
  const { firebase } = useServices();
  const [displayName, setDisplayName] = useState();
  useEffect(() => {
    getGoogleDisplayName(firebase).then(setDisplayName);
  }, [firebase]);
  return displayName;
}
