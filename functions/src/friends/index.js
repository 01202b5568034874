export function createFriendFunctions() {
  return {};
}
