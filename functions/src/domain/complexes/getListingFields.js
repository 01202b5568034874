/** Derives the fields that the complex list reads, so that it needs no pitch query. */
export function getListingFields({ slotTemplate }, pitches) {
  const prices = pitches
    .filter(pitch => pitch.active)
    .flatMap(pitch => [pitch.pricePerSlot, pitch.peakPriceRule?.price ?? pitch.pricePerSlot]);
  return {
    minPrice: prices.length > 0 ? Math.min(...prices) : null,
    isListed: prices.length > 0 && slotTemplate?.weeklyHours.length > 0,
  };
}
