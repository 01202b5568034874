export function LoyaltyScreen() {
  return null;
}
