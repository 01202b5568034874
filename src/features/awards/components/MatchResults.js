import { getWonAwards } from '@five-side/functions/domain';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionBar, Button, Celebration, Notice, Screen, StackHeader } from '../../../components';
import { RADII, SPACING } from '../../../theme';
import { POSTER_COLORS } from '../../../theme/posterColors';
import { useUserId } from '../../auth/hooks/useUserId';
import { formatResults, formatWonAwards } from '../awardTexts';
import { useAwardResults } from '../hooks/useAwardResults';
import { useShareResults } from '../hooks/useShareResults';
import { AwardsPoster } from './poster/AwardsPoster';
import { POSTER_IMAGE_SIZE } from './poster/posterMetrics';
import { ReplayButton } from './ReplayButton';
import { VoteCounts } from './VoteCounts';

const MAX_PREVIEW_WIDTH = 440;

/** The whole screen once `match` has results. */
export function MatchResults({ match }) {
  const { width: windowWidth } = useWindowDimensions();
  const results = useAwardResults(match);
  const resultsText = formatResults(match, results);
  const wonAwardsText = formatWonAwards(getWonAwards(match, useUserId()));
  const { posterRef, shareResults, isSharing } = useShareResults(
    `${resultsText}\nPlayed with Five Side`,
  );

  const footer = (
    <ActionBar offlineAction="replay this match">
      <ReplayButton match={match} style={styles.replay} />
      <Button
        title="Share"
        icon="share-variant"
        isLoading={isSharing}
        isDisabled={results.some(({ winner }) => winner?.isLoading)}
        onPress={shareResults}
        style={styles.share}
      />
    </ActionBar>
  );
  return (
    <>
      <Screen header={<StackHeader title="Results" />} footer={footer}>
        <View accessible role="img" aria-label={resultsText} style={styles.preview}>
          <AwardsPoster
            match={match}
            results={results}
            width={Math.min(windowWidth - 2 * SPACING.gutter - 2, MAX_PREVIEW_WIDTH)}
          />
        </View>
        {wonAwardsText ? <Notice tone="accent" icon="trophy" message={wonAwardsText} /> : null}
        {results.every(({ winner }) => !winner) ? (
          <Notice tone="neutral" message="Nobody voted before voting closed." />
        ) : null}
        {results.every(({ voteCount }) => voteCount > 0) ? <VoteCounts results={results} /> : null}
      </Screen>
      {wonAwardsText ? <Celebration /> : null}
      {/* The captured copy has square corners and the image's own pixel size, so it is never upscaled. */}
      <View aria-hidden style={styles.offscreen}>
        <AwardsPoster
          ref={posterRef}
          match={match}
          results={results}
          width={POSTER_IMAGE_SIZE.width / PixelRatio.get()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: POSTER_COLORS.outline,
  },
  replay: { flexShrink: 1 },
  share: { flexGrow: 1, flexShrink: 1 },
  offscreen: { position: 'absolute', top: 0, right: '100%' },
});
