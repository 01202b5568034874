import { formatPrice, getCostShares, LIMITS } from '@five-side/functions/domain';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Stepper, Text } from '../../../components';
import { SPACING } from '../../../theme';

export function MaxPlayersField({ control, price, currency, minPlayers = LIMITS.minPlayers }) {
  const { field } = useController({ control, name: 'maxPlayers' });
  const { maxPlayers } = LIMITS;
  const [largestShare] = getCostShares(price, field.value);
  const shareText = price > 0 ? ` · ${formatPrice(largestShare, currency)}\u00a0each` : '';
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="rowTitle">Players</Text>
          <Text variant="caption" color="textMuted">
            {`${minPlayers} to ${maxPlayers}${shareText}`}
          </Text>
        </Column>
        <Stepper
          label="players"
          value={field.value}
          min={minPlayers}
          max={maxPlayers}
          onChange={field.onChange}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, paddingRight: SPACING.md },
});
