import { runAppInviteTransaction } from './runAppInviteTransaction.js';
import { summarizeAppInvite } from './summarizeAppInvite.js';

export function getAppInvite(context, { code }) {
  return runAppInviteTransaction(context, code, (_, details) => ({
    ...summarizeAppInvite(details),
    hasJoined: details.participation?.status === 'joined',
  }));
}
