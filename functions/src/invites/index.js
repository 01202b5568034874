export function createInviteFunctions() {
  return {};
}
