import { MIN_PLAYERS_FOR_TEAMS } from '@five-side/functions/domain';
import { useState } from 'react';
import { ActionBar, Button, Column, ConfirmDialog } from '../../../components';
import { useMutation } from '../../../hooks/useMutation';
import { drawTeams } from '../matchesApi';

export function DrawTeamsBar({ match }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useMutation(drawTeams, { onSuccess: () => setIsConfirming(false) });
  const requestDraw = () => mutate({ matchId: match.id });
  return (
    <ActionBar offlineAction="change the teams">
      <Column isFlexible>
        <Button
          title={match.teams ? 'Draw again' : 'Draw two teams'}
          icon="shuffle-variant"
          variant={match.teams ? 'secondary' : 'primary'}
          requiresConnection
          isDisabled={match.joinedIds.length < MIN_PLAYERS_FOR_TEAMS}
          isLoading={isPending}
          onPress={match.teams ? () => setIsConfirming(true) : requestDraw}
        />
        <ConfirmDialog
          isVisible={isConfirming}
          title="Draw new teams?"
          message="The current teams and your swaps will be replaced."
          confirmTitle="Replace teams"
          requiresConnection
          isPending={isPending}
          onConfirm={requestDraw}
          onClose={() => setIsConfirming(false)}
        />
      </Column>
    </ActionBar>
  );
}
