import { formatCount, getFreeGameCount, getRemainingMatchCount } from '@five-side/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { Button, Card, Column, QueryFallback, Row, Skeleton, Text } from '../../../components';
import { useComplex } from '../../complexes/hooks/useComplex';
import { PointsRing } from './PointsRing';

export const BALANCE_CARD_HEIGHT = 124;
// With large text the column no longer fits beside the ring, and wraps below it.
const MIN_TEXT_WIDTH = 120;

function describeBalance(complex, points) {
  if (!complex.isPartner || !complex.isListed) {
    return {
      progress: 0,
      status: 'Points paused',
      detail: "Your points are safe. This complex isn't offering free games right now.",
    };
  }
  const detail = `${formatCount(complex.pointsPerMatch, 'point')} a match · ${complex.pointsForFreeGame} for a free game`;
  const freeGameCount = getFreeGameCount(complex, points);
  if (freeGameCount > 0) {
    const status = freeGameCount === 1 ? 'Free game ready' : `${freeGameCount} free games ready`;
    return { progress: 1, status, detail, hasFreeGame: true };
  }
  const matchCount = formatCount(getRemainingMatchCount(complex, points), 'match', 'matches');
  return {
    progress: points / complex.pointsForFreeGame,
    status: `${matchCount} to a free game`,
    detail,
  };
}

export function BalanceCard({ balance: { complexId, points } }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const complexQuery = useComplex(complexId);
  const complex = complexQuery.data;
  if (!complex) {
    return (
      <QueryFallback query={complexQuery} skeleton={<Skeleton height={BALANCE_CARD_HEIGHT} />} />
    );
  }

  const { progress, status, detail, hasFreeGame } = describeBalance(complex, points);
  return (
    <Card isHighlighted={hasFreeGame}>
      <Row gap="lg" canWrap>
        <PointsRing points={points} progress={progress} />
        <Column isFlexible style={{ minWidth: MIN_TEXT_WIDTH * fontScale }}>
          <Text role="heading" variant="heading">
            {complex.name}
          </Text>
          <Text
            variant={hasFreeGame ? 'rowTitle' : 'bodyLarge'}
            color={hasFreeGame ? 'accentText' : 'text'}
          >
            {status}
          </Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </Column>
      </Row>
      {hasFreeGame ? (
        <Button
          title="Book my free game"
          label={`Book my free game at ${complex.name}`}
          icon="gift"
          onPress={() => navigation.navigate('ComplexDetail', { complexId, useFreeGame: true })}
        />
      ) : null}
    </Card>
  );
}
