import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components';
import { createStylesHook, RADII, SPACING } from '../../../theme';
import { getMapScene } from '../getMapScene';
import { getUncoveredLabels } from '../getUncoveredLabels';
import { MAP_STYLE_BY_KIND } from '../mapStyles';
import { MapCanvas } from './MapCanvas';
import { MapMarker } from './MapMarker';

/**
 * A map from bundled tiles with a marker at `lat`, `lng`. `topInset` and `bottomInset` are the
 * heights that other content covers: the marker and the data credit stay between them.
 */
export const StaticMap = memo(function StaticMap({
  lat,
  lng,
  city,
  height,
  topInset = 0,
  bottomInset = 0,
}) {
  const styles = useStyles();
  const scene = getMapScene({ lat, lng });
  const { credit } = MAP_STYLE_BY_KIND[scene.kind];
  const labels = getUncoveredLabels(scene, {
    visibleHeight: height - topInset - bottomInset,
    topInset,
  });
  const markerY = (topInset + height - bottomInset) / 2;
  const canvasHeight = 2 * Math.max(markerY, height - markerY);
  return (
    <View
      accessible
      role="img"
      aria-label={`Map of the complex in ${city || 'its region'}. ${credit}`}
      style={[styles.frame, { height }]}
    >
      <View style={{ height: canvasHeight, marginTop: markerY - canvasHeight / 2 }}>
        <MapCanvas scene={{ ...scene, labels }} height={canvasHeight} />
        <MapMarker caption={scene.kind === 'overview' ? city : null} />
      </View>
      <View style={[styles.credit, { bottom: bottomInset + SPACING.xs }]}>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
          {credit}
        </Text>
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  frame: { overflow: 'hidden' },
  credit: {
    position: 'absolute',
    right: SPACING.gutter,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    opacity: 0.92,
  },
}));
