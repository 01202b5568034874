import { formatPastDate } from '@five-side/functions/domain';
import { Button } from '../../../components';
import { useReplay } from '../../booking/hooks/useReplay';
import { getMatchTitle } from '../../matches/matchText';

export function ReplayButton({ match, ...buttonProps }) {
  const { startReplay, isPending } = useReplay();
  const date = formatPastDate(match.startsAt, match.timezone, Date.now());
  return (
    <Button
      title="Replay"
      label={`Replay ${getMatchTitle(match)}, ${date}`}
      icon="replay"
      variant="secondary"
      requiresConnection
      isLoading={isPending}
      onPress={() => startReplay(match)}
      {...buttonProps}
    />
  );
}
