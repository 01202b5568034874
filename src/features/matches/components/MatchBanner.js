import { StyleSheet, View } from 'react-native';
import { Badge, PitchArtwork, Row, Text } from '../../../components';
import { SPACING } from '../../../theme';

/** The green head of a match card. Put it first in a `Card` with `isFlush`. */
export function MatchBanner({ overline, badgeText, title, subtitle }) {
  return (
    <PitchArtwork lineOpacity={0.16} style={styles.banner}>
      <Row gap="sm">
        <Text variant="overline" color="accent" numberOfLines={2} style={styles.overline}>
          {overline}
        </Text>
        {badgeText ? <Badge tone="turf" icon="clock-outline" text={badgeText} /> : null}
      </Row>
      <View>
        <Text variant="hero" color="onTurf">
          {title}
        </Text>
        <Text color="onTurfMuted">{subtitle}</Text>
      </View>
    </PitchArtwork>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 124,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 18,
  },
  overline: { flex: 1 },
});
