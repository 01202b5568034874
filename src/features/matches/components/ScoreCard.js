import { canRecordScore } from '@five-side/functions/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Row, Text } from '../../../components';
import { useUserId } from '../../auth/hooks/useUserId';
import { TEAM_NAMES } from '../teamNames';
import { ScoreSheet } from './ScoreSheet';
import { TeamShirt } from './TeamShirt';

function TeamLabel({ side }) {
  return (
    <Column gap="xs" isFlexible style={styles.team}>
      <TeamShirt side={side} />
      <Text variant="label">{TEAM_NAMES[side]}</Text>
    </Column>
  );
}

/** The recorded score or, for the organiser after the match, the button that records it. */
export function ScoreCard({ match, now }) {
  const isOrganiser = useUserId() === match.organiserId;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (match.score) {
    const { home, away } = match.score;
    return (
      <Card>
        <Row accessible aria-label={`${TEAM_NAMES.home} ${home}, ${TEAM_NAMES.away} ${away}`}>
          <TeamLabel side="home" />
          <Text variant="hero">{`${home} – ${away}`}</Text>
          <TeamLabel side="away" />
        </Row>
      </Card>
    );
  }
  return isOrganiser && canRecordScore(match, now) ? (
    <>
      <Button
        title="Add the score"
        icon="scoreboard-outline"
        variant="secondary"
        requiresConnection
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible ? (
        <ScoreSheet match={match} onClose={() => setIsSheetVisible(false)} />
      ) : null}
    </>
  ) : null;
}

const styles = StyleSheet.create({ team: { alignItems: 'center' } });
