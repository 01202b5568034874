import { createDrawTeams } from './drawTeams.js';
import { createInvitePlayers } from './invitePlayers.js';
import { createJoinWaitlist } from './joinWaitlist.js';
import { createLeaveMatch } from './leaveMatch.js';
import { createRecordScore } from './recordScore.js';
import { createRemindInvitees } from './remindInvitees.js';
import { createRemovePlayer } from './removePlayer.js';
import { createRespondToInvitation } from './respondToInvitation.js';
import { createSwapTeamPlayers } from './swapTeamPlayers.js';
import { createTransferOrganiser } from './transferOrganiser.js';
import { createUpdateMatch } from './updateMatch.js';

export function createMatchFunctions(dependencies) {
  return {
    drawTeams: createDrawTeams(dependencies),
    invitePlayers: createInvitePlayers(dependencies),
    joinWaitlist: createJoinWaitlist(dependencies),
    leaveMatch: createLeaveMatch(dependencies),
    recordScore: createRecordScore(dependencies),
    remindInvitees: createRemindInvitees(dependencies),
    removePlayer: createRemovePlayer(dependencies),
    respondToInvitation: createRespondToInvitation(dependencies),
    swapTeamPlayers: createSwapTeamPlayers(dependencies),
    transferOrganiser: createTransferOrganiser(dependencies),
    updateMatch: createUpdateMatch(dependencies),
  };
}
