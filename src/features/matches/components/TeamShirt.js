import { View } from 'react-native';
import { Icon } from '../../../components';
import { createStylesHook, RADII, SIZES } from '../../../theme';

/** A shirt on a disc in the colour of `side`. Decorative: the team's name goes beside it. */
export function TeamShirt({ side }) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, styles[side]]}>
      <Icon name="tshirt-crew" size={22} color={side === 'home' ? 'onAccent' : 'onTurf'} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  disc: {
    width: SIZES.avatar,
    height: SIZES.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
  },
  home: { backgroundColor: colors.accent, borderColor: colors.accent },
  away: { backgroundColor: colors.onAccent, borderColor: colors.controlBorder },
}));
