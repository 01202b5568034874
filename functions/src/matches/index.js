export function createMatchFunctions() {
  return {};
}
