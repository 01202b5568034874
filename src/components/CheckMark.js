import { View } from 'react-native';
import { createStylesHook, RADII } from '../theme';
import { Icon } from './Icon';

/** The visual state of a checkbox or radio row. The row itself carries the role. */
export function CheckMark({ isChecked }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked ? <Icon name="check-bold" size={16} color="onAccent" /> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
