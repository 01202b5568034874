import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';

/** Lays children out horizontally, centred on the cross axis. `gap` is a key of `SPACING`. */
export function Row({ gap = 'md', isSpread = false, canWrap = false, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        isSpread && styles.spread,
        canWrap && styles.wrap,
        { gap: SPACING[gap] },
        style,
      ]}
      {...props}
    />
  );
}

/** Lays children out vertically. `isFlexible` takes the remaining space of its parent. */
export function Column({ gap, isFlexible = false, style, ...props }) {
  return <View style={[isFlexible && styles.flexible, { gap: SPACING[gap] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
});
