import { formatPrice } from '@five-side/functions/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, PitchArtwork, Row, Text } from '../../../components';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { RADII, SPACING } from '../../../theme';
import { appendDistance } from '../distance';

export const ComplexCard = memo(function ComplexCard({ complex, distanceKm, onPress }) {
  const { id, name, city, minPrice, currency, isPartner } = complex;
  const hasLargeText = useHasLargeText();
  const location = appendDistance(city, distanceKm);
  const price = Number.isFinite(minPrice) && formatPrice(minPrice, currency);
  const label = [name, location, price && `from ${price}`, isPartner && 'earns loyalty points']
    .filter(Boolean)
    .join(', ');

  return (
    <Card label={label} onPress={() => onPress({ complexId: id, distanceKm })} style={styles.card}>
      {hasLargeText ? null : <PitchArtwork complexId={id} style={styles.artwork} />}
      <Column gap="xs" isFlexible>
        <Text variant="rowTitle">{name}</Text>
        <Text variant="caption" color="textMuted">
          {location}
        </Text>
        <Row gap="xs" isSpread canWrap style={styles.footer}>
          {price ? (
            <Text variant="caption" color="textMuted">
              from <Text variant="button">{price}</Text>
            </Text>
          ) : null}
          {isPartner ? <Badge icon="star-circle" text="Loyalty" /> : null}
        </Row>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  artwork: { width: 88, height: 88, borderRadius: RADII.control },
  footer: { minHeight: 24, marginTop: SPACING.xs },
});
