import { StyleSheet } from 'react-native';
import { Row } from '../../../../components';
import { RADII } from '../../../../theme';
import { POSTER_COLORS } from '../../../../theme/posterColors';
import { TEAM_NAMES } from '../../../matches/teamNames';
import { usePosterScale } from './posterMetrics';
import { PosterText } from './PosterText';

export function PosterScore({ score }) {
  const scale = usePosterScale();
  const scaledStyle = {
    gap: 9 * scale,
    marginTop: 6 * scale,
    paddingHorizontal: 14 * scale,
    paddingVertical: 2 * scale,
    borderWidth: scale,
  };
  return (
    <Row style={[styles.pill, scaledStyle]}>
      <PosterText size={11} font="semiBold" color="gold">
        {TEAM_NAMES.home}
      </PosterText>
      <PosterText size={15} font="extraBold">
        {`${score.home} – ${score.away}`}
      </PosterText>
      <PosterText size={11} font="semiBold" color="textMuted">
        {TEAM_NAMES.away}
      </PosterText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: RADII.pill,
    borderColor: POSTER_COLORS.outline,
    backgroundColor: POSTER_COLORS.panel,
  },
});
