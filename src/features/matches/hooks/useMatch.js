import { useLiveDocument } from '../../../store/useLiveQuery';

/** `data` is null when the match does not exist or the player has lost access to it. */
export function useMatch(matchId) {
  return useLiveDocument(matchId && `matches/${matchId}`);
}
