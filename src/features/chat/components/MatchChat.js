import { canReadChat } from '@five-side/functions/domain';
import { EmptyState } from '../../../components';
import { useUserId } from '../../auth/hooks/useUserId';
import { Conversation } from './Conversation';

/** Fills its parent, which must not scroll. */
export function MatchChat({ match }) {
  return canReadChat(match, useUserId()) ? (
    <Conversation key={match.id} match={match} />
  ) : (
    <EmptyState
      icon="lock-outline"
      tone="neutral"
      title="Players only"
      message="The chat opens once you've joined the match."
    />
  );
}
