import { useState } from 'react';
import { useMutation } from '../../../hooks/useMutation';
import { swapTeamPlayers } from '../matchesApi';

/** A swap takes two presses, `selectPlayer({ side, userId })`: one player, then an opponent. */
export function useTeamSwap(match) {
  const [pressedPlayer, setPressedPlayer] = useState(null);
  const { mutate, isPending } = useMutation(swapTeamPlayers, {
    onSuccess: () => setPressedPlayer(null),
  });
  // A player who leaves or changes team meanwhile is no longer selected.
  const selection = match.teams?.[pressedPlayer?.side]?.includes(pressedPlayer.userId)
    ? pressedPlayer
    : null;

  function selectPlayer(player) {
    if (selection && selection.side !== player.side) {
      const [home, away] = selection.side === 'home' ? [selection, player] : [player, selection];
      mutate({ matchId: match.id, homePlayerId: home.userId, awayPlayerId: away.userId });
    } else {
      setPressedPlayer(selection?.userId === player.userId ? null : player);
    }
  }

  const instruction = selection
    ? 'Now tap a player on the other team.'
    : 'Tap a player to swap them.';
  return {
    selectedId: selection?.userId,
    selectPlayer,
    hint: isPending ? 'Swapping…' : instruction,
  };
}
