import {
  createBooleanField,
  createIdField,
  createIdListField,
  createIntegerField,
  createTextField,
  LIMITS,
  matchIdSchema,
  userIdSchema,
} from '../common/index.js';

export const MAX_GOALS = 99;

export const invitePlayersSchema = matchIdSchema.shape({
  userIds: createIdListField(LIMITS.maxUserIdsPerCall).required(),
});

export const respondToInvitationSchema = matchIdSchema.shape({
  isAccepted: createBooleanField().required(),
});

export const matchPlayerSchema = matchIdSchema.concat(userIdSchema);

/** An absent field keeps its value. A null or empty `title` removes the title. */
export const updateMatchSchema = matchIdSchema.shape({
  title: createTextField(LIMITS.maxNameLength).nullable(),
  maxPlayers: createIntegerField(LIMITS.minPlayers, LIMITS.maxPlayers),
});

export const drawTeamsSchema = matchIdSchema.shape({ drawId: createIdField() });

export const swapTeamPlayersSchema = matchIdSchema.shape({
  homePlayerId: createIdField().required(),
  awayPlayerId: createIdField().required(),
});

export const recordScoreSchema = matchIdSchema.shape({
  home: createIntegerField(0, MAX_GOALS).required(),
  away: createIntegerField(0, MAX_GOALS).required(),
});
