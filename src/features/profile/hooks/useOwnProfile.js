import { useLiveDocument } from '../../../store/useLiveQuery';
import { useUserId } from '../../auth/hooks/useUserId';

/** Returns the query of the signed-in player's whole profile. `data` is null until it is created. */
export function useOwnProfile() {
  return useLiveDocument(`profiles/${useUserId()}`);
}
