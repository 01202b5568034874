import { formatPrice, getCostShares } from '@five-side/functions/domain';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../../components';
import { SPACING } from '../../../theme';
import { useUserId } from '../../auth/hooks/useUserId';
import { formatCostShares } from '../matchText';

export function CostShare({ match }) {
  const { price, currency, joinedIds } = match;
  const ownShare = getCostShares(price, joinedIds.length)[joinedIds.indexOf(useUserId())];
  return (
    <Row gap="xs" isSpread canWrap style={styles.row}>
      <Text variant="label">
        {ownShare === undefined ? 'Cost so far' : `Your share ${formatPrice(ownShare, currency)}`}
      </Text>
      <Text color="textMuted">{formatCostShares(match)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: SPACING.xs } });
