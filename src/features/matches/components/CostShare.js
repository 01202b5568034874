import { formatPrice, getCostShares } from '@five-side/functions/domain';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../../components';
import { SPACING } from '../../../theme';
import { useUserId } from '../../auth/hooks/useUserId';
import { formatCostShares } from '../matchText';

export function CostShare({ match }) {
  const { price, currency, joinedIds } = match;
  const shares = getCostShares(price, joinedIds.length);
  const ownShare = shares[joinedIds.indexOf(useUserId())];
  const showsOwnShare = ownShare !== undefined && shares[0] !== shares.at(-1);
  return (
    <Row gap="xs" isSpread canWrap style={styles.row}>
      <Text variant="label">
        {showsOwnShare ? `Your share ${formatPrice(ownShare, currency)}` : 'Cost per player'}
      </Text>
      <Text variant={showsOwnShare ? 'caption' : 'body'} color="textMuted">
        {formatCostShares(match)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: SPACING.xs } });
