/**
 * Returns the joined players depth first, each under whoever brought them, as
 * `{ userId, inviterId, depth, continuingDepths }`. A player whose inviter has left is a root.
 * `continuingDepths` lists the depths whose branch goes on below this row.
 */
export function getRosterTree({ joinedIds, inviterByUserId }) {
  function getRows(userIds, depth, ancestorDepths) {
    return userIds.flatMap((userId, index) => {
      const hasNextSibling = depth > 0 && index < userIds.length - 1;
      const continuingDepths = hasNextSibling ? [...ancestorDepths, depth] : ancestorDepths;
      const childIds = joinedIds.filter(childId => inviterByUserId[childId] === userId);
      return [
        { userId, inviterId: inviterByUserId[userId] ?? null, depth, continuingDepths },
        ...getRows(childIds, depth + 1, continuingDepths),
      ];
    });
  }
  const rootIds = joinedIds.filter(userId => !joinedIds.includes(inviterByUserId[userId]));
  return getRows(rootIds, 0, []);
}
