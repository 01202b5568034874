import { getRosterStatus } from '@five-side/functions/domain';
import { useCallback, useMemo, useState } from 'react';
import { useUserId } from '../../auth/hooks/useUserId';
import { useFormerParticipations } from './useFormerParticipations';

/**
 * Holds the picker's ticks. Former players of a Replay are ticked until the user says otherwise.
 * `statusByUserId` holds the players who cannot be ticked, and `setSelected` keeps its identity.
 */
export function useInviteSelection(match, candidates) {
  const isOrganiser = useUserId() === match.organiserId;
  const { removedIds } = useFormerParticipations(match.id);
  const [choiceByUserId, setChoiceByUserId] = useState(() => new Map());

  const setSelected = useCallback((userIds, isSelected) => {
    setChoiceByUserId(choices => new Map([...choices, ...userIds.map(id => [id, isSelected])]));
  }, []);

  return useMemo(() => {
    const statusByUserId = new Map([
      ...(isOrganiser ? [] : removedIds).map(id => [id, 'removed']),
      ...match.memberIds.map(id => [id, getRosterStatus(match, id)]),
    ]);
    const selectedIds = (candidates ?? [])
      .filter(({ id, isFormerPlayer }) => choiceByUserId.get(id) ?? isFormerPlayer)
      .map(({ id }) => id)
      .filter(id => !statusByUserId.has(id));
    return { selectedIds: new Set(selectedIds), statusByUserId, setSelected };
  }, [match, candidates, isOrganiser, removedIds, choiceByUserId, setSelected]);
}
