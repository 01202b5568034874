export const AWARD_DETAILS = {
  butcher: { title: 'Butcher of the Match', tagline: 'Took no prisoners', icon: 'knife' },
  boss: { title: 'The Boss', tagline: 'Ran the game', icon: 'crown' },
  wall: { title: 'The Great Wall of China', tagline: 'Nothing got past', icon: 'wall' },
};
