import { canUseFreeGame } from '@five-side/functions/domain';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card, Icon, SwitchRow } from '../../../components';
import { SPACING } from '../../../theme';
import { useLoyaltyPoints } from '../../loyalty/hooks/useLoyaltyPoints';

/** Offered when the points pay for a game. It stays while it is on, so that it can be turned off. */
export function FreeGameField({ control, complex }) {
  const { field } = useController({ control, name: 'useFreeGame' });
  const points = useLoyaltyPoints(complex.id);
  const isAffordable = canUseFreeGame(complex, points);
  if (!isAffordable && !field.value) {
    return null;
  }
  const balanceText = isAffordable ? ` of your ${points}` : '';
  return (
    <Card isHighlighted style={styles.card}>
      <SwitchRow
        leading={<Icon name="gift" size={28} color="accentText" />}
        title="Use my free game"
        subtitle={`Spends ${complex.pointsForFreeGame}${balanceText} points`}
        isOn={Boolean(field.value)}
        onChange={field.onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.sm + 2 } });
