export function createChatFunctions() {
  return {};
}
