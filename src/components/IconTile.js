import { StyleSheet, View } from 'react-native';
import { SIZES, TONES, useTheme } from '../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'accent', size = SIZES.touchTarget }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
