import { useSelector } from 'react-redux';

export function useUserId() {
  return useSelector(state => state.session.userId);
}
