// Clients write messages and votes directly. These actions make the same create-only writes with
// admin rights, because the rules read the real time and the simulation has its own clock.
import { getFirestore } from 'firebase-admin/firestore';
import { AWARDS, getPendingVoterIds, isVotingOpen } from '../../../functions/src/domain/index.js';

const GRPC_ALREADY_EXISTS = 6;

/** Creates the documents unless an earlier attempt did, then delivers `trigger` for each of them. */
async function createDocuments(fieldsByPath, trigger) {
  const db = getFirestore();
  const batch = db.batch();
  Object.entries(fieldsByPath).forEach(([path, fields]) => batch.create(db.doc(path), fields));
  try {
    await batch.commit();
  } catch (error) {
    if (error.code !== GRPC_ALREADY_EXISTS) {
      throw error;
    }
  }
  const snapshots = await db.getAll(...Object.keys(fieldsByPath).map(path => db.doc(path)));
  await Promise.all(snapshots.map(snapshot => trigger.run({ data: snapshot })));
}

const sendMessage = {
  name: 'sendMessage',
  weight: 10,
  createRequest: ({ random, match }) =>
    match && {
      userId: random.pickItem(match.joinedIds),
      data: { matchId: match.id, clientId: random.drawId(), body: `Message ${random.drawId()}` },
    },
  execute({ functions, clock }, { userId, data }) {
    const message = { ...data, senderId: userId, sentAt: new Date(clock.now()) };
    const path = `matches/${data.matchId}/messages/${data.clientId}`;
    return createDocuments({ [path]: message }, functions.notifyChatMessage);
  },
};

const submitBallot = {
  name: 'submitBallot',
  weight: 20,
  createRequest({ random, now, startedMatch: match }) {
    const userId = match && isVotingOpen(match, now) && random.pickItem(getPendingVoterIds(match));
    const pickNomineeId = () => random.pickItem(match.joinedIds.filter(id => id !== userId));
    return userId && { userId, data: { matchId: match.id, nomineeIds: AWARDS.map(pickNomineeId) } };
  },
  execute({ functions, clock }, { userId: voterId, data: { matchId, nomineeIds } }) {
    const votes = AWARDS.map((award, index) => [
      `awardVotes/${matchId}_${voterId}_${award}`,
      { matchId, voterId, award, nomineeId: nomineeIds[index], createdAt: new Date(clock.now()) },
    ]);
    return createDocuments(Object.fromEntries(votes), functions.recordVote);
  },
};

export const CLIENT_WRITE_ACTIONS = [sendMessage, submitBallot];
