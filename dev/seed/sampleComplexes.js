const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function createDailyTemplate(opensAt, closesAt, slotDurationMinutes = 60) {
  const weeklyHours = WEEKDAYS.map(weekday => ({ weekday, opensAt, closesAt }));
  return { slotDurationMinutes, weeklyHours };
}

function createPitch(name, pricePerSlot, peakPrice) {
  const peakPriceRule = peakPrice
    ? { price: peakPrice, weekdays: [1, 2, 3, 4, 5], startsAt: '19:00', endsAt: '22:00' }
    : null;
  return { name, pricePerSlot, peakPriceRule };
}

const MONTEVIDEO_DEFAULTS = {
  city: 'Montevideo',
  timezone: 'America/Montevideo',
  currency: 'UYU',
  managerId: 'otherManager',
  slotTemplate: createDailyTemplate('17:00', '23:00'),
};

/** Invented businesses. Those in Montevideo stand on real grounds, inside the bundled street tiles. */
export const SAMPLE_COMPLEXES = [
  {
    ...MONTEVIDEO_DEFAULTS,
    id: 'arena',
    name: 'Arena del Norte',
    address: 'Hipólito Yrigoyen 2420, Malvín Norte',
    lat: -34.87355,
    lng: -56.11469,
    phoneNumber: '+598 2555 0101',
    managerId: 'manager',
    isPartner: true,
    slotTemplate: {
      slotDurationMinutes: 60,
      weeklyHours: [
        ...[1, 2, 3, 4].map(weekday => ({ weekday, opensAt: '15:00', closesAt: '23:00' })),
        { weekday: 5, opensAt: '15:00', closesAt: '01:00' },
        { weekday: 6, opensAt: '13:00', closesAt: '01:00' },
        { weekday: 7, opensAt: '13:00', closesAt: '23:00' },
      ],
    },
    pitches: [
      createPitch('Pitch 1', 1800, 2200),
      createPitch('Pitch 2', 1800, 2200),
      createPitch('Pitch 3', 1800),
      createPitch('Pitch 4', 1600),
      createPitch('Indoor 1', 2400),
      createPitch('Indoor 2', 2400),
    ],
  },
  {
    ...MONTEVIDEO_DEFAULTS,
    id: 'domo',
    name: 'Domo Capurro',
    address: 'Pablo Zufriategui 920, Capurro',
    lat: -34.86402,
    lng: -56.21476,
    phoneNumber: '+598 2555 0102',
    isPartner: true,
    pointsForFreeGame: 80,
    pitches: [createPitch('Main dome', 2100), createPitch('North pitch', 1900)],
  },
  {
    ...MONTEVIDEO_DEFAULTS,
    id: 'jaula',
    name: 'La Jaula',
    address: 'General Manuel Freire 1070, Arroyo Seco',
    lat: -34.88917,
    lng: -56.19485,
    phoneNumber: '+598 2555 0103',
    pitches: [createPitch('The cage', 1400), createPitch('The yard', 1400)],
  },
  {
    ...MONTEVIDEO_DEFAULTS,
    id: 'larravide',
    name: 'Larravide Five',
    address: 'Larravide 2680, La Unión',
    lat: -34.87202,
    lng: -56.14022,
    phoneNumber: '+598 2555 0104',
    managerId: 'manager',
    pitches: [createPitch('Pitch A', 1700), createPitch('Pitch B', 1700)],
  },
  {
    ...MONTEVIDEO_DEFAULTS,
    id: 'galpon',
    name: 'El Galpón Celeste',
    address: 'Marcos de Avellaneda 4380, Villa Española',
    lat: -34.86521,
    lng: -56.13681,
    phoneNumber: null,
    slotTemplate: createDailyTemplate('17:30', '23:30', 90),
    pitches: [createPitch('Hall', 2500)],
  },
  {
    ...MONTEVIDEO_DEFAULTS,
    id: 'costa',
    name: 'Costa Cinco',
    address: 'Valencia 1960, Malvín',
    lat: -34.88457,
    lng: -56.1041,
    phoneNumber: '+598 2555 0106',
    isPartner: true,
    pointsPerMatch: 5,
    pointsForFreeGame: 60,
    pitches: [createPitch('Pitch 1', 2000), createPitch('Pitch 2', 2000)],
  },
  {
    id: 'zenith',
    name: 'Zénith Five',
    address: '48 Quai Rambaud, Confluence',
    city: 'Lyon',
    lat: 45.7406,
    lng: 4.8157,
    timezone: 'Europe/Paris',
    currency: 'EUR',
    phoneNumber: '+33 4 65 71 00 48',
    managerId: 'otherManager',
    slotTemplate: createDailyTemplate('17:00', '23:00'),
    pitches: [createPitch('Rhône', 80, 95), createPitch('Saône', 62.5)],
  },
];
