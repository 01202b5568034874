import { StyleSheet } from 'react-native';
import { Card, ListRow } from '../../../components';
import { SPACING } from '../../../theme';

/** A `ListRow` with an `action`, in a slim card. */
export function MatchActionCard({ isHighlighted, ...rowProps }) {
  return (
    <Card isHighlighted={isHighlighted} style={styles.card}>
      <ListRow {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm, paddingRight: SPACING.md },
});
