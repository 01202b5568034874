function createAccount(id, displayName, description) {
  return { id, displayName, email: `${id.toLowerCase()}@example.com`, description };
}

/** The seeded accounts that the dev sign-in offers. The app imports this file: keep it free of Node. */
export const TEST_ACCOUNTS = [
  createAccount('sam', 'Sam Carter', 'Organiser with matches, an open vote and a free game'),
  createAccount('ines', 'Inés Moreau', "Sam's friend, who plays in the next match"),
  createAccount('mateo', 'Mateo Rodríguez', "Inés's friend, but not Sam's"),
  createAccount('noah', 'Noah Lindqvist', "Invited to Sam's next match"),
  createAccount('rookie', 'Robin Hale', 'Player with no friends or matches yet'),
  createAccount('manager', 'Marta Silva', 'Manager of two complexes'),
  createAccount('newManager', 'Bruno Costa', 'Manager with no complex yet'),
  createAccount('newcomer', 'Alex Rivera', 'First sign-in, with no profile yet'),
];
