export function createProfileFunctions() {
  return {};
}
