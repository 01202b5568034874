export function usePendingInvite() {}
