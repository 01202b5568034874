import { useEffect, useState } from 'react';

/**
 * `leaveWith(navigate)` sets `isLeaving`, and calls `navigate` after the render in which that
 * disables the screen's `DiscardChangesGuard`.
 */
export function useLeaveAfterSave() {
  const [navigate, setNavigate] = useState(null);
  useEffect(() => {
    navigate?.();
  }, [navigate]);
  return { isLeaving: navigate !== null, leaveWith: callback => setNavigate(() => callback) };
}
