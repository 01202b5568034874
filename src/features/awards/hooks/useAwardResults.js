import { AWARDS } from '@five-side/functions/domain';
import { useMemo } from 'react';
import { useProfiles } from '../../profile/hooks/useProfiles';

/** Returns `{ award, winner, voteCount }` for each award. `winner` is a profile, or undefined. */
export function useAwardResults({ winnerByAward, voteCountByAward }) {
  const winnerIds = useMemo(() => Object.values(winnerByAward).filter(Boolean), [winnerByAward]);
  const winners = useProfiles(winnerIds);
  return AWARDS.map(award => ({
    award,
    winner: winners.find(({ id }) => id === winnerByAward[award]),
    voteCount: voteCountByAward?.[award],
  }));
}
