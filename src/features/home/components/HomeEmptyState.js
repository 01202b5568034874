import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { Button, EmptyState, Icon, PitchArtwork } from '../../../components';
import { createStylesHook, RADII, SPACING } from '../../../theme';

export function HomeEmptyState() {
  const styles = useStyles();
  const navigation = useNavigation();
  const pitchHeight = Math.min(150, useWindowDimensions().height * 0.17);
  const artwork = (
    <View style={styles.artwork}>
      <PitchArtwork style={[styles.pitch, { width: pitchHeight * 1.6, height: pitchHeight }]} />
      <View style={styles.ball}>
        <Icon name="soccer" size={38} color="onAccent" />
      </View>
    </View>
  );
  return (
    <EmptyState
      artwork={artwork}
      title="No matches yet"
      message="Pick a pitch, invite your friends and you're on. No card needed."
    >
      <Button title="Book a match" icon="plus" onPress={() => navigation.navigate('Book')} />
      <Button
        title="I have an invite code"
        variant="secondary"
        onPress={() => navigation.navigate('InviteCode')}
      />
    </EmptyState>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  artwork: { marginBottom: SPACING.lg },
  pitch: { borderRadius: RADII.card, transform: [{ rotate: '-4deg' }] },
  ball: {
    position: 'absolute',
    right: -14,
    bottom: -16,
    padding: 9,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
