import { useState } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { createQueryRegistry } from '../../store/createQueryRegistry';
import { QueryRegistryContext } from '../../store/QueryRegistryContext';
import { createProfileLoader, ProfileLoaderContext } from '../profile/createProfileLoader';

/** Holds one account's listeners and profile requests. Give it the user id as its `key`. */
export function AccountProvider({ children }) {
  const { firebase } = useServices();
  const { dispatch } = useStore();
  const [registry] = useState(() =>
    createQueryRegistry({ firestore: firebase.firestore, dispatch }),
  );
  const [profileLoader] = useState(() => createProfileLoader({ firebase, dispatch }));
  return (
    <QueryRegistryContext value={registry}>
      <ProfileLoaderContext value={profileLoader}>{children}</ProfileLoaderContext>
    </QueryRegistryContext>
  );
}
