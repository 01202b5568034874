import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../../services/ServicesContext';
import { accountChanged } from '../../../store/accountChanged';
import { subscribeToUserId } from '../authApi';

export function useAuthListener() {
  const { firebase } = useServices();
  const dispatch = useDispatch();
  useEffect(
    () => subscribeToUserId(firebase, userId => dispatch(accountChanged(userId))),
    [firebase, dispatch],
  );
}
