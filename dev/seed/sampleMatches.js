// `dayOffset` counts from the complex's current business date. `guestIdsByInviterId` lists the
// joined players under whoever brought them. A ballot is [butcher, boss, wall], keyed by voter.

const WEEKLY_MATCH = {
  title: 'Weekly Five',
  pitchId: 'arena-2',
  time: '19:00',
  organiserId: 'sam',
  guestIdsByInviterId: {
    sam: ['ines', 'tom', 'karim', 'lucia', 'eleonore'],
    ines: ['mateo', 'priya'],
    tom: ['soren'],
    mateo: ['nico'],
  },
};

const LEGENDS_MATCH = {
  title: 'Dome Legends',
  pitchId: 'domo-1',
  time: '20:00',
  organiserId: 'ines',
  guestIdsByInviterId: {
    ines: ['sam', 'mateo', 'valentina', 'priya', 'lucia', 'nico'],
    mateo: ['joaquin', 'diego'],
    nico: ['maximiliano'],
  },
};

const PAST_MATCHES = [
  {
    ...WEEKLY_MATCH,
    id: 'weekly-1',
    dayOffset: -26,
    ballots: { tom: ['karim', 'ines', 'sam'] },
  },
  { ...WEEKLY_MATCH, id: 'weekly-2', dayOffset: -19 },
  {
    ...LEGENDS_MATCH,
    id: 'legends-1',
    dayOffset: -15,
    ballots: { ines: ['diego', 'valentina', 'maximiliano'] },
  },
  {
    ...WEEKLY_MATCH,
    id: 'weekly-3',
    dayOffset: -12,
    ballots: { ines: ['tom', 'sam', 'soren'] },
  },
  {
    ...WEEKLY_MATCH,
    id: 'results',
    dayOffset: -5,
    teams: {
      home: ['sam', 'ines', 'karim', 'priya', 'nico'],
      away: ['tom', 'lucia', 'eleonore', 'mateo', 'soren'],
    },
    score: { home: 7, away: 5 },
    ballots: {
      sam: ['tom', 'ines', 'karim'],
      ines: ['tom', 'sam', 'karim'],
      tom: ['mateo', 'sam', 'karim'],
      lucia: ['tom', 'sam', 'soren'],
      mateo: ['tom', 'sam', 'priya'],
    },
  },
  {
    ...WEEKLY_MATCH,
    id: 'open-vote',
    title: 'Work Derby',
    pitchId: 'arena-1',
    dayOffset: -1,
    ballots: { ines: ['karim', 'lucia', 'soren'], tom: ['karim', 'sam', 'soren'] },
  },
];

const TODAY_MATCHES = [
  {
    id: 'today-early',
    pitchId: 'arena-1',
    dayOffset: 0,
    time: '18:00',
    organiserId: 'diego',
    guestIdsByInviterId: { diego: ['tom', 'mateo'], tom: ['lukasz', 'karim', 'soren'] },
  },
  {
    id: 'today-peak',
    title: 'Los del Barrio',
    pitchId: 'arena-2',
    dayOffset: 0,
    time: '20:00',
    organiserId: 'nico',
    guestIdsByInviterId: {
      nico: ['joaquin', 'priya', 'maximiliano', 'ines'],
      ines: ['valentina', 'lucia', 'eleonore'],
    },
  },
  {
    id: 'today-late',
    pitchId: 'arena-5',
    dayOffset: 0,
    time: '22:00',
    organiserId: 'lukasz',
    maxPlayers: 6,
    guestIdsByInviterId: { lukasz: ['tom', 'nico'], tom: ['diego'] },
  },
];

const UPCOMING_MATCHES = [
  {
    ...WEEKLY_MATCH,
    id: 'next',
    dayOffset: 2,
    replayOfMatchId: 'results',
    guestIdsByInviterId: {
      sam: ['ines', 'tom', 'karim'],
      ines: ['mateo'],
      tom: ['soren'],
      mateo: ['nico'],
    },
    invitedIds: ['noah', 'lucia'],
  },
  {
    ...LEGENDS_MATCH,
    id: 'invitation',
    dayOffset: 4,
    guestIdsByInviterId: {
      ines: ['mateo', 'valentina', 'priya', 'lucia', 'nico'],
      mateo: ['joaquin', 'diego'],
    },
    invitedIds: ['sam'],
  },
  {
    id: 'full',
    title: 'Cage Threes',
    pitchId: 'jaula-1',
    dayOffset: 6,
    time: '21:00',
    organiserId: 'tom',
    maxPlayers: 6,
    guestIdsByInviterId: { tom: ['karim', 'soren', 'lukasz', 'diego', 'joaquin'] },
    invitedIds: ['sam'],
    waitlistIds: ['ines'],
  },
];

/** In order of start time. */
export const SAMPLE_MATCHES = [...PAST_MATCHES, ...TODAY_MATCHES, ...UPCOMING_MATCHES];
