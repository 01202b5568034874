export function useNotificationEffects() {}
