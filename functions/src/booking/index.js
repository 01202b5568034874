export function createBookingFunctions() {
  return {};
}
