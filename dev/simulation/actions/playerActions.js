/** Usually one of `eligibleIds`; sometimes any player, whom the server should then refuse. */
function pickActorId({ random, playerIds }, eligibleIds) {
  const isEligible = eligibleIds.length > 0 && random.drawBoolean(0.92);
  return random.pickItem(isEligible ? eligibleIds : playerIds);
}

/** An action on `match` by one of `getActorIds(match)`. It is skipped while there is none. */
function createMatchAction(name, weight, getActorIds, getData = () => ({})) {
  return {
    name,
    weight,
    createRequest(step) {
      const actorIds = step.match ? getActorIds(step.match) : [];
      return (
        actorIds.length > 0 && {
          userId: pickActorId(step, actorIds),
          data: { matchId: step.match.id, ...getData(step) },
        }
      );
    },
  };
}

function createPairAction(name, weight, data = {}) {
  return {
    name,
    weight,
    createRequest: ({ random, playerIds }) => ({
      userId: random.pickItem(playerIds),
      data: { userId: random.pickItem(playerIds), ...data },
    }),
  };
}

const getOrganiserIds = match => [match.organiserId];
const getJoinedIds = match => match.joinedIds;
const getInvitedIds = match => match.invitedIds;

export const PLAYER_ACTIONS = [
  {
    name: 'bookSlot',
    weight: 16,
    createRequest: ({ random, playerIds, slot }) =>
      slot && {
        userId: random.pickItem(playerIds),
        data: {
          matchId: random.drawId(),
          slotId: slot.id,
          expectedPrice: slot.price,
          maxPlayers: 6,
          useFreeGame: random.drawBoolean(0.25),
        },
      },
  },
  createMatchAction('invitePlayers', 16, getJoinedIds, ({ random, playerIds }) => ({
    userIds: random.pickSubset(playerIds, 0.7),
  })),
  createMatchAction('respondToInvitation', 70, getInvitedIds, ({ random }) => ({
    isAccepted: random.drawBoolean(0.92),
  })),
  createMatchAction('joinWaitlist', 16, getInvitedIds),
  createMatchAction('leaveMatch', 6, getJoinedIds),
  createMatchAction('cancelMatch', 3, getOrganiserIds),
  createMatchAction('drawTeams', 2, getOrganiserIds, ({ random }) => ({ drawId: random.drawId() })),
  createMatchAction('removePlayer', 3, getOrganiserIds, ({ random, match }) => ({
    userId: random.pickItem(match.memberIds),
  })),
  createMatchAction('transferOrganiser', 3, getOrganiserIds, ({ random, match }) => ({
    userId: random.pickItem(match.joinedIds),
  })),
  createMatchAction('updateMatch', 2, getOrganiserIds, ({ random }) => ({
    maxPlayers: random.drawInteger(6, 8),
  })),
  createMatchAction('createAppInvite', 2, getJoinedIds),
  {
    name: 'acceptAppInvite',
    weight: 4,
    createRequest: ({ random, playerIds, invite }) =>
      invite && { userId: random.pickItem(playerIds), data: { code: invite.code } },
  },
  createPairAction('sendFriendRequest', 2),
  createPairAction('respondToFriendRequest', 1, { isAccepted: true }),
  createPairAction('blockPlayer', 1),
  createPairAction('unblockPlayer', 1),
];
