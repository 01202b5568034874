import { findReplaySlot, formatDateTime, getReplayTarget } from '@five-side/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '../../../hooks/useMutation';
import { fetchDaySlots } from '../../complexes/complexesApi';

async function fetchReplayDefault(firebase, match) {
  const { complexId, pitchId } = match;
  const { startsAt, businessDate } = getReplayTarget(match, Date.now());
  const slots = await fetchDaySlots(firebase, { complexId, businessDate });
  return { startsAt, businessDate, slot: findReplaySlot(slots, { startsAt, pitchId }) };
}

/** `startReplay(match)` opens Booking confirm on the default slot, or the grid if it is not free. */
export function useReplay() {
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation(fetchReplayDefault, {
    onSuccess: ({ startsAt, businessDate, slot }, match) => {
      const replayParams = {
        replayOfMatchId: match.id,
        formValues: { title: match.title ?? '', maxPlayers: match.maxPlayers },
      };
      if (slot) {
        navigation.navigate('BookingConfirm', { ...replayParams, slot });
      } else {
        navigation.navigate('ComplexDetail', {
          ...replayParams,
          complexId: match.complexId,
          businessDate,
          note: `${formatDateTime(startsAt, match.timezone)} isn't free. Pick another slot for your replay.`,
        });
      }
    },
  });
  return { startReplay: mutate, isPending };
}
