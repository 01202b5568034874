import { useMemo } from 'react';
import { useSnackbar } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useProfiles } from '../../profile/hooks/useProfiles';
import { formatRoster } from '../matchText';

/** Returns a function that opens the share sheet with the roster as text. */
export function useShareRoster(match) {
  const { shareSheet } = useServices();
  const showSnackbar = useSnackbar();
  const { joinedIds, waitlistIds } = match;
  const profiles = useProfiles(
    useMemo(() => [...joinedIds, ...waitlistIds], [joinedIds, waitlistIds]),
  );

  return () =>
    shareSheet
      .share({ message: formatRoster(match, profiles, Date.now()) })
      .catch(() => showSnackbar("Couldn't share the roster. Try again."));
}
