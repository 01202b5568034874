import { StyleSheet, View } from 'react-native';
import { Logo, Screen } from '../../../components';

/** Continues the native launch screen while the session is restored. */
export function LaunchScreen() {
  return (
    <Screen isScrollable={false}>
      <View accessible role="progressbar" aria-label="Loading" style={styles.center}>
        <Logo size={96} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
