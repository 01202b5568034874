import { parseInviteCode } from '@five-side/functions/domain';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../../services/ServicesContext';
import { pendingInviteChanged } from '../pendingInviteSlice';

/** Stores the code of an invite link that starts the app or arrives while it runs. */
export function useInviteLinkListener() {
  const { links } = useServices();
  const dispatch = useDispatch();
  useEffect(() => {
    function storeInviteCode(url) {
      const code = url && parseInviteCode(url);
      if (code) {
        dispatch(pendingInviteChanged(code));
      }
    }
    links.getInitialUrl().then(storeInviteCode);
    return links.subscribe(storeInviteCode);
  }, [links, dispatch]);
}
