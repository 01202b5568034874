export function createLifecycleFunctions() {
  return {};
}
