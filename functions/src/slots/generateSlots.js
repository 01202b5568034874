import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { createContext } from '../core/createContext.js';
import { REGION } from '../domain/index.js';
import { regenerateSlots } from './regenerateSlots.js';

const OPTIONS = {
  region: REGION,
  schedule: 'every day 03:00',
  timeoutSeconds: 1800,
  memory: '512MiB',
};

export function createGenerateSlots(dependencies) {
  return onSchedule(OPTIONS, async () => {
    const context = createContext(dependencies);
    const complexes = await context.db
      .collection('complexes')
      .where('isListed', '==', true)
      .select()
      .get();
    for (const { id: complexId } of complexes.docs) {
      try {
        await regenerateSlots(context, { complexId });
      } catch (error) {
        logger.error(`regenerateSlots failed for complexId ${complexId}`, error);
      }
    }
  });
}
