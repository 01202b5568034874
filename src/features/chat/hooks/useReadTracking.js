import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useAppState } from '../../../hooks/useAppState';
import { chatClosed, chatOpened, messagesRead } from '../chatSlice';

/** Records, while the chat is on screen, that it is open and read up to `newestSentAt`. */
export function useReadTracking(matchId, newestSentAt) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isVisible = useAppState() !== 'background' && isFocused;

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    dispatch(chatOpened(matchId));
    return () => dispatch(chatClosed(matchId));
  }, [dispatch, isVisible, matchId]);

  useEffect(() => {
    if (isVisible && newestSentAt) {
      dispatch(messagesRead({ matchId, sentAt: newestSentAt }));
    }
  }, [dispatch, isVisible, matchId, newestSentAt]);
}
