import { readDocument } from './database.js';

export function readFriendship(first, second) {
  return readDocument(`friendships/${[first.id, second.id].sort().join('_')}`);
}
