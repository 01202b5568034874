export function createSlotFunctions() {
  return {};
}
