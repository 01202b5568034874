import { getFirstName } from '@five-side/functions/domain';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { createStylesHook, RADII, SPACING } from '../../../theme';
import { useUserId } from '../../auth/hooks/useUserId';
import { PlayerAvatar } from '../../profile/components/PlayerAvatar';
import { useProfile } from '../../profile/hooks/useProfiles';
import { TEAM_NAMES } from '../teamNames';

/** A player on the pitch, in their team's colour. It is a button only with `onPress`. */
export function TeamPlayer({ userId, side, isSelected, onPress }) {
  const styles = useStyles();
  const { displayName } = useProfile(userId);
  const isOwnUser = useUserId() === userId;
  const label = `${displayName}, ${TEAM_NAMES[side]}`;
  const textColor = side === 'home' ? 'onAccent' : 'onTurf';

  const content = (
    <>
      <View style={[styles.ring, styles[side], isSelected && styles.selected]}>
        <PlayerAvatar userId={userId} />
      </View>
      <View style={[styles.nameTag, styles[side]]}>
        {isSelected ? <Icon name="swap-vertical" size={14} color={textColor} /> : null}
        <Text
          variant="captionStrong"
          color={textColor}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {isOwnUser ? 'You' : getFirstName(displayName)}
        </Text>
      </View>
    </>
  );
  return onPress ? (
    <Touchable label={label} aria-selected={isSelected} onPress={onPress} style={styles.player}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.player}>
      {content}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  player: { width: '31%', alignItems: 'center' },
  ring: { padding: 3, borderRadius: RADII.pill },
  selected: { boxShadow: `0 0 0 4px ${colors.onTurf}` },
  nameTag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.pill,
  },
  name: { flexShrink: 1 },
  home: { backgroundColor: colors.accent },
  away: { backgroundColor: colors.onAccent },
}));
