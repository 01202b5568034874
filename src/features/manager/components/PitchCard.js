import { formatPrice, formatWeekday } from '@five-side/functions/domain';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, Icon, PitchArtwork, Row, Text } from '../../../components';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { RADII, SPACING } from '../../../theme';

function formatWeekdays(weekdays) {
  const names = weekdays.map(weekday => formatWeekday(weekday, 'ddd'));
  const isRange =
    weekdays.length > 2 && weekdays.every((day, index) => day === weekdays[0] + index);
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

function formatPeakPriceRule({ price, weekdays, startsAt, endsAt }, currency) {
  return `Peak ${formatPrice(price, currency)} · ${formatWeekdays(weekdays)} · ${startsAt}–${endsAt}`;
}

export function PitchCard({ pitch, currency, onPress }) {
  const hasLargeText = useHasLargeText();
  const priceText = `${formatPrice(pitch.pricePerSlot, currency)} per slot`;
  return (
    <Card
      label={`Edit ${pitch.name}, ${pitch.active ? priceText : 'inactive'}`}
      onPress={onPress}
      style={styles.card}
    >
      <Row>
        {hasLargeText ? null : (
          <PitchArtwork
            complexId={pitch.complexId}
            style={[styles.artwork, !pitch.active && styles.inactive]}
          />
        )}
        <Column isFlexible>
          <Text variant="rowTitle">{pitch.name}</Text>
          <Row gap="sm" canWrap>
            <Text color="textMuted" style={styles.price}>
              {priceText}
            </Text>
            {pitch.active ? null : <Badge text="Inactive" tone="neutral" />}
          </Row>
          {pitch.peakPriceRule ? (
            <Text variant="caption" color="accentText">
              {formatPeakPriceRule(pitch.peakPriceRule, currency)}
            </Text>
          ) : null}
        </Column>
        <Icon name="chevron-right" size={22} color="textMuted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  artwork: { width: 76, height: 54, borderRadius: RADII.slot },
  inactive: { opacity: 0.35 },
  price: { flexShrink: 1 },
});
