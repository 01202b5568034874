import { View } from 'react-native';
import { createStylesHook, RADII } from '../theme';
import { ListRow } from './ListRow';

/** A `ListRow` whose whole area toggles a switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.controlBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.onTurf },
  thumbOn: { backgroundColor: colors.onAccent },
}));
