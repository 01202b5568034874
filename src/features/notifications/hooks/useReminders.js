import { getPlannedReminders } from '@five-side/functions/domain';
import { useEffect, useRef } from 'react';
import { useAppState } from '../../../hooks/useAppState';
import { useServices } from '../../../services/ServicesContext';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { useUserId } from '../../auth/hooks/useUserId';
import { getUpcomingMatchesQuery } from '../../matches/matchesApi';
import { useSetting } from '../../profile/settingsSlice';
import { syncReminders } from '../syncReminders';

/** Keeps the phone's scheduled reminders in step with the player's matches. */
export function useReminders() {
  const { localNotifications } = useServices();
  const userId = useUserId();
  const [isEnabled] = useSetting('areRemindersEnabled');
  const { data: matches } = useLiveQuery(getUpcomingMatchesQuery(userId));
  // Permission may have been granted while the app was not active.
  const appState = useAppState();
  const lastSyncRef = useRef(Promise.resolve());

  useEffect(() => {
    if (!matches) {
      return undefined;
    }
    let isCurrent = true;
    const reminders = isEnabled ? getPlannedReminders({ matches, userId, now: Date.now() }) : [];
    // Syncs run in sequence, so that each sees what the previous one scheduled.
    const runSync = () => syncReminders(localNotifications, reminders, () => isCurrent);
    lastSyncRef.current = lastSyncRef.current.then(runSync, runSync);
    return () => {
      isCurrent = false;
    };
  }, [localNotifications, userId, isEnabled, matches, appState]);
}
