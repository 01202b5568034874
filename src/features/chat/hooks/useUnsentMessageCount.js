import { useSelector } from 'react-redux';
import { selectPendingMessages } from '../outboxSlice';

export function useUnsentMessageCount() {
  return useSelector(state => selectPendingMessages(state).length);
}
