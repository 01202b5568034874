export function useUnsentMessageCount() {
  return 0;
}
