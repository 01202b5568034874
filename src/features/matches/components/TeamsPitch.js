import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PitchArtwork } from '../../../components';
import { RADII, SPACING } from '../../../theme';
import { TeamPlayer } from './TeamPlayer';

/** Returns the goalkeeper, the defence and the attack. */
function getFormation(userIds) {
  const attackIndex = 1 + Math.floor(userIds.length / 2);
  return [userIds.slice(0, 1), userIds.slice(1, attackIndex), userIds.slice(attackIndex)];
}

/** The artwork is landscape, so it is drawn with its sides exchanged and turned a quarter. */
function getPortraitStyle({ width, height }) {
  return {
    position: 'absolute',
    width: height,
    height: width,
    left: (width - height) / 2,
    top: (height - width) / 2,
    transform: [{ rotate: '90deg' }],
  };
}

/** Both teams on an upright pitch. `onPlayerPress({ side, userId })` is optional. */
export function TeamsPitch({ teams, selectedId, onPlayerPress }) {
  const [layout, setLayout] = useState(null);
  return (
    <View style={styles.pitch} onLayout={event => setLayout(event.nativeEvent.layout)}>
      {layout ? <PitchArtwork lineOpacity={0.4} style={getPortraitStyle(layout)} /> : null}
      {['home', 'away'].map(side => (
        <View key={side} style={[styles.half, side === 'away' && styles.reversed]}>
          {getFormation(teams[side]).map((userIds, lineIndex) => (
            <View key={lineIndex} style={styles.line}>
              {userIds.map(userId => (
                <TeamPlayer
                  key={userId}
                  userId={userId}
                  side={side}
                  isSelected={userId === selectedId}
                  onPress={onPlayerPress && (() => onPlayerPress({ side, userId }))}
                />
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: {
    flexGrow: 1,
    minHeight: 480,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  half: { flex: 1, paddingVertical: SPACING.xs },
  reversed: { flexDirection: 'column-reverse' },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
