import { StyleSheet, Text, View } from 'react-native';
import { POSTER_COLORS } from '../../../../theme/posterColors';
import { getMatchTitle } from '../../../matches/matchText';
import { formatMatchDateAndVenue } from '../../awardTexts';
import { PosterBackdrop } from './PosterBackdrop';
import { PosterLabel } from './PosterLabel';
import { POSTER_SIZE, PosterScaleContext } from './posterMetrics';
import { PosterScore } from './PosterScore';
import { PosterText } from './PosterText';
import { PosterWinners } from './PosterWinners';

/** The share image, `width` points wide. `results` comes from `useAwardResults`. */
export function AwardsPoster({ match, results, width, ref }) {
  const scale = width / POSTER_SIZE.width;
  const scaledStyle = {
    width,
    height: POSTER_SIZE.height * scale,
    paddingHorizontal: 20 * scale,
    paddingTop: 26 * scale,
    paddingBottom: 19 * scale,
  };
  return (
    <PosterScaleContext value={scale}>
      {/* Android drops a collapsable view from the native tree, which leaves nothing to capture. */}
      <View ref={ref} collapsable={false} style={[styles.poster, scaledStyle]}>
        <PosterBackdrop />
        <View style={styles.centered}>
          <PosterText size={11} color="gold" letterSpacing={2.5}>
            MATCH AWARDS
          </PosterText>
          <PosterText size={21} minSize={14} fitWidth={316}>
            {getMatchTitle(match)}
          </PosterText>
          <PosterText size={11} minSize={8.5} fitWidth={316} font="regular" color="textMuted">
            {formatMatchDateAndVenue(match)}
          </PosterText>
          {match.score ? <PosterScore score={match.score} /> : null}
        </View>
        <PosterWinners results={results} />
        <View style={styles.centered}>
          <PosterLabel icon="soccer" size={13}>
            Five <Text style={styles.brandAccent}>Side</Text>
          </PosterLabel>
        </View>
      </View>
    </PosterScaleContext>
  );
}

const styles = StyleSheet.create({
  poster: { justifyContent: 'space-between', backgroundColor: POSTER_COLORS.backgroundEnd },
  centered: { alignItems: 'center' },
  brandAccent: { color: POSTER_COLORS.gold },
});
