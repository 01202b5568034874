import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, ListRow } from '../../../components';
import { SPACING } from '../../../theme';
import { useOwnProfile } from '../hooks/useOwnProfile';

/** Renders nothing for a player. */
export function ManagerConsoleCard() {
  const navigation = useNavigation();
  const { data: profile } = useOwnProfile();
  if (profile.role !== 'manager') {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        icon="office-building-cog"
        title="Manager console"
        subtitle="Today's bookings, pitches and hours"
        hasChevron
        onPress={() => navigation.navigate('ManagerConsole')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs + 2 } });
