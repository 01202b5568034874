import { formatCount, formatPrice } from '@five-side/functions/domain';

/** Returns "Pitch 1 · 10 players · €70". */
export function formatMatchDetails({ pitchName, joinedIds, usedFreeGame, price, currency }) {
  const priceText = usedFreeGame ? 'Free game' : formatPrice(price, currency);
  return `${pitchName} · ${formatCount(joinedIds.length, 'player')} · ${priceText}`;
}
