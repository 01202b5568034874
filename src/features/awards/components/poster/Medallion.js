import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { Icon } from '../../../../components';
import { POSTER_COLORS } from '../../../../theme/posterColors';
import { PlayerAvatar } from '../../../profile/components/PlayerAvatar';
import { usePosterScale } from './posterMetrics';

// The artwork is twice as wide as the medallion, whose own radius is 50 units around the origin.
const VIEW_BOX = '-100 -100 200 200';
const AVATAR_RATIO = 0.87;
const LEAF_ANGLES = [44, 58, 72, 86, 100, 114, 128];
const LEAF_PAIR = 'M0 62q-5-8-15-6q5 8 15 6M0 62q-8-1-13 9q10 1 13-9';

function Laurel() {
  return [1, -1].map(direction => (
    <G key={direction} transform={`scale(${direction} 1)`} fill={POSTER_COLORS.gold}>
      {LEAF_ANGLES.map(angle => (
        <Path
          key={angle}
          d={LEAF_PAIR}
          transform={`rotate(${angle})`}
          opacity={1.2 - angle / 200}
        />
      ))}
    </G>
  ));
}

/** A winner's avatar in a gold ring, `size` poster units wide. `isFeatured` adds a glow and a laurel. */
export function Medallion({ winner, size, isFeatured = false }) {
  const diameter = size * usePosterScale();
  const ringId = useId();
  const glowId = useId();
  const hasAvatar = winner && !winner.isDeleted && !winner.isLoading;
  return (
    <View style={[styles.medallion, { width: diameter, height: diameter }]}>
      <Svg
        width={diameter * 2}
        height={diameter * 2}
        viewBox={VIEW_BOX}
        style={[styles.artwork, { top: -diameter / 2, left: -diameter / 2 }]}
      >
        <Defs>
          <LinearGradient id={ringId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={POSTER_COLORS.paleGold} />
            <Stop offset="0.5" stopColor={POSTER_COLORS.gold} />
            <Stop offset="1" stopColor={POSTER_COLORS.darkGold} />
          </LinearGradient>
          <RadialGradient id={glowId}>
            <Stop offset="0.4" stopColor={POSTER_COLORS.gold} stopOpacity={0.22} />
            <Stop offset="1" stopColor={POSTER_COLORS.gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {isFeatured && winner ? (
          <>
            <Circle r={100} fill={`url(#${glowId})`} />
            <Laurel />
          </>
        ) : null}
        <Circle
          r={48}
          fill={POSTER_COLORS.panel}
          stroke={winner ? `url(#${ringId})` : POSTER_COLORS.outline}
          strokeWidth={3.5}
        />
      </Svg>
      {hasAvatar ? (
        <PlayerAvatar userId={winner.id} size={diameter * AVATAR_RATIO} />
      ) : (
        <View>
          <Icon name={winner ? 'account' : 'trophy-outline'} size={diameter / 2} color="accent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: { alignItems: 'center', justifyContent: 'center' },
  artwork: { position: 'absolute' },
});
