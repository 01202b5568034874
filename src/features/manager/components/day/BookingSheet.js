import { canManagerCancel, hasStarted } from '@five-side/functions/domain';
import { useState } from 'react';
import { BottomSheet, Button, Notice, OfflineHint } from '../../../../components';
import { useNow } from '../../../../hooks/useNow';
import { formatMatchTimes } from '../../../matches/matchText';
import { PlayerRow } from '../../../profile/components/PlayerRow';
import { formatMatchDetails } from '../../formatMatchDetails';
import { useMarkPlayed } from '../../hooks/useMarkPlayed';
import { CancelBookingDialog } from '../CancelBookingDialog';
import { getEntryAction } from './getEntryAction';
import { StatusBadge } from './StatusBadge';

export function BookingSheet({ entry, onClose }) {
  const { match } = entry;
  const now = useNow();
  const [isCancelling, setIsCancelling] = useState(false);
  const { mutate: markPlayed, isPending } = useMarkPlayed(onClose);

  if (isCancelling) {
    return <CancelBookingDialog match={match} onClose={onClose} />;
  }
  return (
    <BottomSheet
      title={formatMatchTimes(match)}
      subtitle={formatMatchDetails(match)}
      onClose={onClose}
    >
      <PlayerRow
        userId={match.organiserId}
        subtitle={match.title ? `Organiser of ${match.title}` : 'Organiser'}
        trailing={<StatusBadge status={entry.status} />}
      />
      {match.cancellationReason ? (
        <Notice tone="neutral" message={`Reason: ${match.cancellationReason}`} />
      ) : null}
      {getEntryAction(entry, now) === 'markPlayed' ? (
        <Button
          title="Mark played"
          icon="check"
          requiresConnection
          isLoading={isPending}
          onPress={() => markPlayed({ matchId: match.id })}
        />
      ) : null}
      {canManagerCancel(match, now) ? (
        <>
          <Button
            title={hasStarted(match, now) ? 'Record a no-show' : 'Cancel this booking'}
            variant="dangerLink"
            requiresConnection
            onPress={() => setIsCancelling(true)}
          />
          <OfflineHint action="change this booking" />
        </>
      ) : null}
    </BottomSheet>
  );
}
