import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useSnackbar } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { deliverMessage } from '../chatApi';
import { startOutboxSender } from '../startOutboxSender';

/** Flushes the outbox while signed in, whether or not a chat is open. */
export function useOutboxSender() {
  const { firebase } = useServices();
  const store = useStore();
  const showSnackbar = useSnackbar();
  useEffect(
    () =>
      startOutboxSender({
        store,
        deliver: message => deliverMessage(firebase, message),
        onRejected: () => showSnackbar("A chat message couldn't be sent. You'll find it on Home."),
      }),
    [firebase, store, showSnackbar],
  );
}
