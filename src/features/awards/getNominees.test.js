import { getNominees } from './getNominees';

function getLabels(displayNames, inviterByUserId = {}) {
  const profiles = [
    { id: 'voter', displayName: 'Sam Carter' },
    ...displayNames.map((displayName, index) => ({ id: `user${index}`, displayName })),
  ];
  const match = { joinedIds: profiles.map(profile => profile.id), inviterByUserId };
  return getNominees(match, profiles, 'voter').map(nominee => nominee.label);
}

it.each([
  ['first names', ['Ines Moreau', 'Tom Gray'], ['Ines', 'Tom']],
  ['last initials for a shared first name', ['Tom Gray', 'Tom Hall'], ['Tom G.', 'Tom H.']],
  ['full names for shared initials', ['Tom Gray', 'Tom Green'], ['Tom Gray', 'Tom Green']],
  ['a single name beside a longer one', ['Tom', 'Tom Gray'], ['Tom', 'Tom G.']],
  [
    'last initials when only case or accents differ',
    ['Inés Paz', 'ines Roy'],
    ['Inés P.', 'ines R.'],
  ],
  ['roster positions as the last resort', ['Tom', 'Tom'], ['Tom (2)', 'Tom (3)']],
])('uses %s', (_, displayNames, expectedLabels) => {
  expect(getLabels(displayNames)).toEqual(expectedLabels);
});

it('names the inviter of players with the same full name', () => {
  expect(getLabels(['Tom Gray', 'Tom Gray', 'Ines'], { user0: 'voter', user1: 'user2' })).toEqual([
    'Tom Gray (with Sam)',
    'Tom Gray (with Ines)',
    'Ines',
  ]);
});

it('omits a deleted player', () => {
  const profiles = [{ id: 'deleted', displayName: 'Deleted player', isDeleted: true }];
  expect(getNominees({ joinedIds: ['deleted'], inviterByUserId: {} }, profiles, 'voter')).toEqual(
    [],
  );
});
