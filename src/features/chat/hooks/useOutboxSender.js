export function useOutboxSender() {}
