import { isValidMessageBody, toMessageBody } from '@five-side/functions/domain';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useSnackbar } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useUserId } from '../../auth/hooks/useUserId';
import { useNotificationPrompt } from '../../notifications/hooks/useNotificationPrompt';
import { createClientId } from '../chatApi';
import { draftChanged } from '../chatSlice';
import { MAX_OUTBOX_COUNT, messageQueued, selectIsOutboxFull } from '../outboxSlice';

function selectDraft(state, matchId) {
  return state.chat.draftByMatchId[matchId] ?? '';
}

/** Holds a match's draft, and moves it to the outbox. */
export function useComposer(matchId, { onQueued }) {
  const { firebase } = useServices();
  const store = useStore();
  const dispatch = useDispatch();
  const senderId = useUserId();
  const showSnackbar = useSnackbar();
  const promptForNotifications = useNotificationPrompt();
  const draft = useSelector(state => selectDraft(state, matchId));
  const setDraft = text => dispatch(draftChanged({ matchId, text }));

  function queueDraft() {
    // The store, unlike `draft`, is already empty at a second tap before the next render.
    const body = toMessageBody(selectDraft(store.getState(), matchId));
    if (!isValidMessageBody(body)) {
      return;
    }
    if (selectIsOutboxFull(store.getState())) {
      showSnackbar(`${MAX_OUTBOX_COUNT} messages are still unsent. Reconnect to send more.`);
      return;
    }
    const clientId = createClientId(firebase, matchId);
    dispatch(messageQueued({ clientId, matchId, senderId, body }));
    setDraft('');
    onQueued();
    promptForNotifications();
  }

  return { draft, body: toMessageBody(draft), setDraft, queueDraft };
}
