import { collection, query, where } from 'firebase/firestore';
import { defineCallable } from '../../services/defineCallable';

export const blockPlayer = defineCallable('blockPlayer');
export const unblockPlayer = defineCallable('unblockPlayer');
export const submitReport = defineCallable('submitReport');

export function getBlocksQuery(userId) {
  return {
    key: `blocks/${userId}`,
    createQuery: firestore =>
      query(collection(firestore, 'blocks'), where('ownerId', '==', userId)),
  };
}
