import { PLAYER_COUNT, seedPlayer } from '../seedSimulation.js';

export const ACCOUNT_ACTIONS = [
  {
    name: 'deleteAccount',
    weight: 2,
    createRequest: ({ random, playerIds, match }) =>
      playerIds.length >= PLAYER_COUNT && {
        userId: random.pickItem(match?.memberIds ?? playerIds),
        data: {},
      },
  },
  {
    name: 'signUp',
    weight: 4,
    isRepeatable: false,
    createRequest: ({ random, playerIds }) =>
      playerIds.length < PLAYER_COUNT && { userId: random.drawId() },
    execute: (_, { userId }) => seedPlayer(userId),
  },
];
