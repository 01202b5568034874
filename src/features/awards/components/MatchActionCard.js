import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, ListRow, Row } from '../../../components';
import { SPACING } from '../../../theme';

const MIN_TEXT_WIDTH = 120;

/** A `ListRow` in a slim card. `action` sits beside it or, with large text, wraps below it. */
export function MatchActionCard({ isHighlighted, action, ...rowProps }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card isHighlighted={isHighlighted} style={styles.card}>
      <Row gap="sm" canWrap>
        <ListRow {...rowProps} style={[styles.row, { minWidth: MIN_TEXT_WIDTH * fontScale }]} />
        {action}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm, paddingRight: SPACING.md },
  row: { flex: 1 },
});
