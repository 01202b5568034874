export function createModerationFunctions() {
  return {};
}
