import { formatInTimezone, formatRelativeDay, hasStarted } from '@five-side/functions/domain';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { SPACING } from '../../../theme';
import { CapacityBar } from '../../matches/components/CapacityBar';
import { MatchBanner } from '../../matches/components/MatchBanner';
import { AvatarStack } from '../../profile/components/AvatarStack';
import { HomeMatchCard } from './HomeMatchCard';
import { JoinedSummary } from './JoinedSummary';

function getTimingText(match, now) {
  if (now >= match.endsAt) {
    return 'Full time';
  }
  return hasStarted(match, now)
    ? 'Playing now'
    : formatRelativeDay(match.startsAt, match.timezone, now, 'D MMM');
}

export function NextMatchCard({ match }) {
  const now = useNow();
  return (
    <HomeMatchCard isFlush match={match}>
      <MatchBanner
        overline={match.title || 'Next match'}
        badgeText={getTimingText(match, now)}
        title={formatInTimezone(match.startsAt, match.timezone, 'ddd HH:mm')}
        subtitle={`${match.complexName} · ${match.pitchName}`}
      />
      <Column gap="md" style={styles.roster}>
        <JoinedSummary match={match} leading={<AvatarStack userIds={match.joinedIds} />} />
        <CapacityBar joinedCount={match.joinedIds.length} maxPlayers={match.maxPlayers} />
      </Column>
    </HomeMatchCard>
  );
}

const styles = StyleSheet.create({
  roster: { paddingHorizontal: SPACING.lg, paddingVertical: 14 },
});
