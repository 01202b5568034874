import { useState } from 'react';
import { View } from 'react-native';
import { BottomSheet, Button, CheckMark, OfflineHint } from '../../../components';
import { useMutation } from '../../../hooks/useMutation';
import { PlayerRow } from '../../profile/components/PlayerRow';
import { transferOrganiser } from '../matchesApi';

export function HandoverSheet({ match, onClose }) {
  const [selectedId, setSelectedId] = useState(null);
  const { mutate, isPending } = useMutation(transferOrganiser, {
    successMessage: 'Match handed over',
    onSuccess: onClose,
  });
  const playerIds = match.joinedIds.filter(userId => userId !== match.organiserId);

  return (
    <BottomSheet
      title="Choose the new organiser"
      subtitle="You stay in the match as a player."
      onClose={onClose}
    >
      <View role="radiogroup">
        {playerIds.map(userId => (
          <PlayerRow
            key={userId}
            userId={userId}
            role="radio"
            aria-checked={userId === selectedId}
            trailing={<CheckMark isChecked={userId === selectedId} />}
            onPress={() => setSelectedId(userId)}
          />
        ))}
      </View>
      <OfflineHint action="hand the match over" />
      <Button
        title="Hand over"
        requiresConnection
        isDisabled={!playerIds.includes(selectedId)}
        isLoading={isPending}
        onPress={() => mutate({ matchId: match.id, userId: selectedId })}
      />
    </BottomSheet>
  );
}
