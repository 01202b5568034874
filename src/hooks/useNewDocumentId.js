import { collection, doc } from 'firebase/firestore';
import { useState } from 'react';
import { useServices } from '../services/ServicesContext';

/** An automatic id that lasts as long as the component, so that a retried creation is idempotent. */
export function useNewDocumentId(collectionName) {
  const { firebase } = useServices();
  return useState(() => doc(collection(firebase.firestore, collectionName)).id)[0];
}
