import { View } from 'react-native';
import { createStylesHook, RADII, SIZES } from '../../../theme';
import { PlayerAvatar } from './PlayerAvatar';

const MAX_AVATAR_COUNT = 4;

/** The first players' avatars, overlapping. */
export function AvatarStack({ userIds }) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {userIds.slice(0, MAX_AVATAR_COUNT).map(userId => (
        <View key={userId} style={styles.ring}>
          <PlayerAvatar userId={userId} size={SIZES.avatarSmall - 2} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stack: { flexDirection: 'row', paddingRight: 8 },
  ring: { marginRight: -8, padding: 2, borderRadius: RADII.pill, backgroundColor: colors.surface },
}));
