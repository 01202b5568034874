import { formatCount, getPointsEarnedPerMatch } from '@five-side/functions/domain';
import { StyleSheet } from 'react-native';
import { Badge, Card, Icon, Row, Text } from '../../../components';
import { SPACING } from '../../../theme';
import { StaticMap } from '../../map/components/StaticMap';
import { appendDistance } from '../distance';
import { TOP_BAR_HEIGHT } from './ComplexTopBar';

const VISIBLE_MAP_HEIGHT = 128;
const CARD_OVERLAP = 48;

/** The scroll offset at which the card reaches the top bar. */
export const HEADER_COLLAPSE_OFFSET = VISIBLE_MAP_HEIGHT - TOP_BAR_HEIGHT;

export function ComplexHeader({ complex, distanceKm, topInset }) {
  const { name, address, city, lat, lng } = complex;
  const points = getPointsEarnedPerMatch(complex);
  return (
    <>
      <StaticMap
        lat={lat}
        lng={lng}
        city={city}
        height={topInset + VISIBLE_MAP_HEIGHT + CARD_OVERLAP}
        topInset={topInset}
        bottomInset={CARD_OVERLAP}
      />
      <Card style={styles.card}>
        <Row gap="xs" isSpread canWrap>
          <Text role="heading" variant="subtitle" style={styles.text}>
            {name}
          </Text>
          {points > 0 ? (
            <Badge icon="star-circle" text={`+${formatCount(points, 'point')}`} />
          ) : null}
        </Row>
        <Row gap="xs">
          <Icon name="map-marker" size={16} color="textMuted" />
          <Text color="textMuted" style={styles.text}>
            {appendDistance(`${address}, ${city}`, distanceKm)}
          </Text>
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, marginTop: -CARD_OVERLAP, marginHorizontal: SPACING.gutter },
  text: { flexShrink: 1 },
});
