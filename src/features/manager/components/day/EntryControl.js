import { Button } from '../../../../components';
import { useMarkPlayed } from '../../hooks/useMarkPlayed';
import { UnblockButton } from '../UnblockButton';
import { StatusBadge } from './StatusBadge';

function MarkPlayedButton({ matchId, entryLabel }) {
  const { mutate, isPending } = useMarkPlayed();
  return (
    <Button
      title="Mark played"
      label={`Mark played, ${entryLabel}`}
      isCompact
      requiresConnection
      isLoading={isPending}
      onPress={() => mutate({ matchId })}
    />
  );
}

/** The button for `action`, or the status of a match that has none. */
export function EntryControl({ entry, action, entryLabel, onBlock }) {
  switch (action) {
    case 'markPlayed':
      return <MarkPlayedButton matchId={entry.id} entryLabel={entryLabel} />;
    case 'unblock':
      return <UnblockButton slots={[entry]} label={`Unblock, ${entryLabel}`} isCompact />;
    case 'block':
      return (
        <Button
          title="Block slot"
          label={`Block slot, ${entryLabel}`}
          variant="secondary"
          isCompact
          requiresConnection
          onPress={() => onBlock([entry])}
        />
      );
    default:
      return entry.match ? <StatusBadge status={entry.status} /> : null;
  }
}
