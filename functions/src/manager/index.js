export function createManagerFunctions() {
  return {};
}
