import { View } from 'react-native';
import { createStylesHook, RADII } from '../../../theme';

/** One segment per place. Decorative: the text beside it gives the counts. */
export function CapacityBar({ joinedCount, maxPlayers }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: maxPlayers }, (_, index) => (
        <View key={index} style={[styles.segment, index < joinedCount && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.border },
  filled: { backgroundColor: colors.accent },
}));
