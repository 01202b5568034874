import { useLoyaltyBalances } from './useLoyaltyBalances';

/** Returns the player's points at the complex; 0 without a balance, or until it has loaded. */
export function useLoyaltyPoints(complexId) {
  const { data: balances } = useLoyaltyBalances();
  return balances?.find(balance => balance.complexId === complexId)?.points ?? 0;
}
