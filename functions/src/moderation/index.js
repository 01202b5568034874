import { createCallable } from '../core/createCallable.js';
import { submitReportSchema, userIdSchema } from '../domain/index.js';
import { blockPlayer } from './blockPlayer.js';
import { submitReport } from './submitReport.js';
import { unblockPlayer } from './unblockPlayer.js';

export function createModerationFunctions(dependencies) {
  return {
    blockPlayer: createCallable(dependencies, { schema: userIdSchema, handler: blockPlayer }),
    unblockPlayer: createCallable(dependencies, { schema: userIdSchema, handler: unblockPlayer }),
    submitReport: createCallable(dependencies, {
      schema: submitReportSchema,
      handler: submitReport,
    }),
  };
}
