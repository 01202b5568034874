import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { pendingInviteChanged } from '../pendingInviteSlice';

/** Opens the stored invite. Mount it once the player is signed in and has a profile. */
export function usePendingInvite() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const code = useSelector(state => state.pendingInvite.code);
  useEffect(() => {
    if (code) {
      navigation.navigate('InviteCode', { code });
      dispatch(pendingInviteChanged(null));
    }
  }, [code, navigation, dispatch]);
}
