import { StyleSheet, Text, View } from 'react-native';
import { SPACING } from '../theme';
import { LIGHT_COLORS } from '../theme/colors';

/** Replaces the app in a release build whose config.json is incomplete. */
export function ConfigErrorScreen({ message }) {
  return (
    <View style={styles.screen}>
      <Text role="alert" selectable style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.gutter,
    backgroundColor: LIGHT_COLORS.background,
  },
  message: { color: LIGHT_COLORS.text, textAlign: 'center' },
});
