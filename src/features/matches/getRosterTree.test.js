import { getRosterTree } from './getRosterTree';

it('lists each player under their inviter, in joining order', () => {
  const rows = getRosterTree({
    joinedIds: ['sam', 'ines', 'theo', 'noah'],
    inviterByUserId: { ines: 'sam', theo: 'sam', noah: 'ines' },
  });

  expect(rows).toEqual([
    { userId: 'sam', inviterId: null, depth: 0, continuingDepths: [] },
    { userId: 'ines', inviterId: 'sam', depth: 1, continuingDepths: [1] },
    { userId: 'noah', inviterId: 'ines', depth: 2, continuingDepths: [1] },
    { userId: 'theo', inviterId: 'sam', depth: 1, continuingDepths: [] },
  ]);
});

it('makes a root of a player whose inviter has left', () => {
  const rows = getRosterTree({
    joinedIds: ['sam', 'noah'],
    inviterByUserId: { ines: 'sam', noah: 'ines' },
  });

  expect(rows[1]).toMatchObject({ userId: 'noah', inviterId: 'ines', depth: 0 });
});
