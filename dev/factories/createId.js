import { randomUUID } from 'node:crypto';

export function createId() {
  return randomUUID().replaceAll('-', '').slice(0, 20);
}
