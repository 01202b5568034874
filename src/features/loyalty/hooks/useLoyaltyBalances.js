import { useLiveQuery } from '../../../store/useLiveQuery';
import { useUserId } from '../../auth/hooks/useUserId';
import { getLoyaltyBalancesQuery } from '../loyaltyApi';

export function useLoyaltyBalances() {
  return useLiveQuery(getLoyaltyBalancesQuery(useUserId()));
}
