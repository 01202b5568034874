import { MAX_GOALS } from '@five-side/functions/domain';
import { useState } from 'react';
import { BottomSheet, Button, OfflineHint, Row, Stepper, Text } from '../../../components';
import { useMutation } from '../../../hooks/useMutation';
import { recordScore } from '../matchesApi';
import { TEAM_NAMES } from '../teamNames';
import { TeamShirt } from './TeamShirt';

export function ScoreSheet({ match, onClose }) {
  const [score, setScore] = useState(match.score ?? { home: 0, away: 0 });
  const { mutate, isPending } = useMutation(recordScore, {
    successMessage: 'Score saved',
    onSuccess: onClose,
  });

  return (
    <BottomSheet title="Final score" subtitle="It shows on the results." onClose={onClose}>
      {Object.entries(TEAM_NAMES).map(([side, name]) => (
        <Row key={side} isSpread canWrap>
          <Row>
            <TeamShirt side={side} />
            <Text variant="rowTitle">{name}</Text>
          </Row>
          <Stepper
            label={`${name} goals`}
            value={score[side]}
            min={0}
            max={MAX_GOALS}
            onChange={goalCount => setScore({ ...score, [side]: goalCount })}
          />
        </Row>
      ))}
      <OfflineHint action="save the score" />
      <Button
        title="Save score"
        requiresConnection
        isLoading={isPending}
        onPress={() => mutate({ matchId: match.id, ...score })}
      />
    </BottomSheet>
  );
}
