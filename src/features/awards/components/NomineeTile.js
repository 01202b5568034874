import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { createStylesHook, RADII, SPACING } from '../../../theme';
import { PlayerAvatar } from '../../profile/components/PlayerAvatar';

export function NomineeTile({ nominee, awardTitle, isSelected, isDisabled, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={`${nominee.fullLabel} for ${awardTitle}`}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <View>
        <PlayerAvatar userId={nominee.id} size={48} />
        {isSelected ? (
          <View style={styles.check}>
            <Icon name="check-bold" size={13} color="accent" />
          </View>
        ) : null}
      </View>
      <Text variant="label" align="center">
        {nominee.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    minWidth: 70,
    maxWidth: 160,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.dateTile,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  check: {
    position: 'absolute',
    top: -4,
    right: -6,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.onAccent,
  },
}));
