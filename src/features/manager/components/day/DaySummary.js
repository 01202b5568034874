import { formatPrice, getDaySummary } from '@five-side/functions/domain';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Text } from '../../../../components';
import { SPACING } from '../../../../theme';

function Figure({ title, value }) {
  return (
    <Column accessible aria-label={`${title}: ${value ?? 'not loaded'}`} style={styles.figure}>
      <Text variant="figure" color={value ? 'text' : 'textMuted'}>
        {value ?? '–'}
      </Text>
      <Text variant="caption" color="textMuted">
        {title}
      </Text>
    </Column>
  );
}

/** `entries` is undefined while the day is loading. */
export function DaySummary({ entries, currency }) {
  const summary = entries && getDaySummary(entries);
  return (
    <Card style={styles.card}>
      <Row canWrap>
        <Figure title="Bookings" value={summary && String(summary.bookingCount)} />
        <Figure title="Occupancy" value={summary && `${summary.occupancyPercent}%`} />
        <Figure
          title="To collect"
          value={summary && formatPrice(summary.amountToCollect, currency)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.sm },
  figure: { flexGrow: 1, alignItems: 'center' },
});
