import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING, useTheme } from '../theme';
import { Card } from './Card';
import { Column, Row } from './layout';

const MIN_CARD_HEIGHT_FOR_BODY = 150;

/** A grey block in the shape of content that is loading. */
export function Skeleton({ width, height, radius = RADII.card, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }, style]}
    />
  );
}

export function SkeletonRow() {
  return (
    <Row style={styles.row}>
      <Skeleton width={SIZES.avatar} height={SIZES.avatar} />
      <Column gap="sm" isFlexible>
        <Skeleton width="55%" height={14} />
        <Skeleton width="35%" height={10} />
      </Column>
    </Row>
  );
}

function SkeletonCard({ height }) {
  return (
    <Card style={[styles.card, { height }]}>
      <SkeletonRow />
      {height >= MIN_CARD_HEIGHT_FOR_BODY ? (
        <Skeleton height={height - 100} radius={RADII.control} />
      ) : null}
    </Card>
  );
}

/** `count` person rows or, with `cardHeight`, cards. */
export function SkeletonList({ count = 5, cardHeight }) {
  return (
    <Column gap={cardHeight ? 'md' : undefined}>
      {Array.from({ length: count }, (_, index) =>
        cardHeight ? <SkeletonCard key={index} height={cardHeight} /> : <SkeletonRow key={index} />,
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm - 2 },
  card: { justifyContent: 'center', paddingVertical: 0 },
});
