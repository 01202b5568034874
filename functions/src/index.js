import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions.js';
import { createInboxPushGateway } from './notifications/createInboxPushGateway.js';

initializeApp();

export const {
  saveProfile,
  deleteAccount,
  getProfilePhoto,

  bookSlot,
  cancelMatch,
  generateSlots,

  invitePlayers,
  respondToInvitation,
  leaveMatch,
  joinWaitlist,
  removePlayer,
  transferOrganiser,
  updateMatch,
  remindInvitees,
  drawTeams,
  swapTeamPlayers,
  recordScore,

  markMatchPlayed,
  updateMatchStates,
  recordVote,
  notifyChatMessage,

  sendFriendRequest,
  respondToFriendRequest,
  removeFriend,
  createAppInvite,
  getAppInvite,
  acceptAppInvite,
  getInvitePage,
  blockPlayer,
  unblockPlayer,
  submitReport,

  saveComplex,
  savePitch,
  saveSlotTemplate,
  addClosure,
  removeClosure,
  blockSlots,
  unblockSlots,
} = createFunctions({ pushGateway: createInboxPushGateway(), clock: { now: Date.now } });
