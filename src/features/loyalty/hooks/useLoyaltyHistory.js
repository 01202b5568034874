import { usePagedQuery } from '../../../store/usePagedQuery';
import { useUserId } from '../../auth/hooks/useUserId';
import { getLoyaltyHistoryQuery } from '../loyaltyApi';

export function useLoyaltyHistory() {
  return usePagedQuery(getLoyaltyHistoryQuery(useUserId()));
}
