export function createAwardFunctions() {
  return {};
}
