import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, ListRow } from '../../../components';
import { SPACING } from '../../../theme';
import { useUserId } from '../../auth/hooks/useUserId';
import { TEAM_NAMES } from '../teamNames';
import { TeamShirt } from './TeamShirt';

/** Opens the Teams screen of a match that has `teams`. */
export function TeamsCard({ match }) {
  const navigation = useNavigation();
  const userId = useUserId();
  const { teams } = match;
  const ownSide = Object.keys(TEAM_NAMES).find(side => teams[side].includes(userId));
  const sizes = `${teams.home.length} v ${teams.away.length}`;

  return (
    <Card style={styles.card}>
      <ListRow
        title="Teams"
        subtitle={ownSide ? `${sizes} · Your team: ${TEAM_NAMES[ownSide]}` : sizes}
        leading={<TeamShirt side={ownSide ?? 'home'} />}
        hasChevron
        onPress={() => navigation.navigate('Teams', { matchId: match.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.sm } });
