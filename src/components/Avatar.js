import { getInitials } from '@five-side/functions/domain';
import { Image, StyleSheet, View } from 'react-native';
import { getAvatarColor, RADII, SIZES, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Initials stay under the photo, so they show while it loads or when it cannot. No `displayName` gives a silhouette. */
export function Avatar({ userId, displayName, photoUrl, size = SIZES.avatar, style }) {
  const { colors } = useTheme();
  const backgroundColor = displayName ? getAvatarColor(userId) : colors.surfaceInset;
  const fontSize = Math.max(12, size * 0.38);
  const initials = getInitials(displayName ?? '');
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }, style]}
    >
      {displayName ? (
        <Text
          variant="button"
          color="onAccent"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {size < SIZES.avatar ? [...initials][0] : initials}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.55} color="textMuted" />
      )}
      {photoUrl ? <Image source={{ uri: photoUrl }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
});
