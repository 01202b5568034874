import { getLocalTime, seedMatch } from '../../dev/factories/index.js';
import { AWARDS } from '../../functions/src/domain/index.js';
import { AWARD_DETAILS } from '../../src/features/awards/awardDetails';

/** Writes a match of `players` that was played yesterday evening, so its vote is open. */
export function seedPlayedMatch([organiser, ...joined], fields) {
  return seedMatch({
    organiser,
    joined,
    state: 'played',
    startsAt: getLocalTime(-1, 19),
    ...fields,
  });
}

/** Picks one of `nominees` per award, in the order of `AWARDS`. */
export async function pickNominees(app, nominees) {
  for (const [index, award] of AWARDS.entries()) {
    await app.press(`${nominees[index].displayName} for ${AWARD_DETAILS[award].title}`);
  }
}
