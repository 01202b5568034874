export function useInviteLinkListener() {}
