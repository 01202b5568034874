import { collection, query, where } from 'firebase/firestore';

export function getBlocksQuery(userId) {
  return {
    key: `blocks/${userId}`,
    createQuery: firestore =>
      query(collection(firestore, 'blocks'), where('ownerId', '==', userId)),
  };
}
