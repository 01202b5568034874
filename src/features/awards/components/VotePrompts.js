import { getVotingStatus } from '@five-side/functions/domain';
import { SectionHeader } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { useUserId } from '../../auth/hooks/useUserId';
import { useRecentMatches } from '../hooks/useRecentMatches';
import { VotePrompt } from './VotePrompt';

/** Home's open votes. It renders nothing when there is none. */
export function VotePrompts() {
  const userId = useUserId();
  const now = useNow();
  const { data: matches = [] } = useRecentMatches();
  const votableMatches = matches.filter(match => getVotingStatus(match, userId, now) === 'open');
  return (
    <>
      {votableMatches.length > 0 ? <SectionHeader title="Awards" /> : null}
      {votableMatches.map(match => (
        <VotePrompt key={match.id} match={match} />
      ))}
    </>
  );
}
