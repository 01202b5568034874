import { StyleSheet } from 'react-native';
import { Column } from '../../../components';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useNow } from '../../../hooks/useNow';
import { SPACING } from '../../../theme';
import { CapacityBar } from '../../matches/components/CapacityBar';
import { KickOffBanner } from '../../matches/components/KickOffBanner';
import { getProgressText } from '../../matches/matchText';
import { AvatarStack } from '../../profile/components/AvatarStack';
import { HomeMatchCard } from './HomeMatchCard';
import { JoinedSummary } from './JoinedSummary';

export function NextMatchCard({ match }) {
  const now = useNow();
  const isNarrow = useIsNarrow();
  return (
    <HomeMatchCard isFlush match={match}>
      <KickOffBanner
        match={match}
        now={now}
        overline={match.title || 'Next match'}
        badgeText={getProgressText(match, now)}
      />
      <Column gap="md" style={styles.roster}>
        <JoinedSummary
          match={match}
          leading={isNarrow ? null : <AvatarStack userIds={match.joinedIds} />}
        />
        <CapacityBar joinedCount={match.joinedIds.length} maxPlayers={match.maxPlayers} />
      </Column>
    </HomeMatchCard>
  );
}

const styles = StyleSheet.create({
  roster: { paddingHorizontal: SPACING.lg, paddingVertical: 14 },
});
