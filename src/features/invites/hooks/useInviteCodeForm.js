import { formatInviteCode, inviteCodeSchema } from '@five-side/functions/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../../errors/getErrorMessage';
import { useMutation } from '../../../hooks/useMutation';
import { useIsOffline } from '../../../store/connectivitySlice';
import { getAppInvite } from '../invitesApi';

/**
 * Looks up a typed code, or `linkedCode` as soon as the app is online. `invite` is the answer of
 * `getAppInvite`, or null. A failure is shown under the field.
 */
export function useInviteCodeForm(linkedCode) {
  const isOffline = useIsOffline();
  const [invite, setInvite] = useState(null);
  const [isLinkPending, setIsLinkPending] = useState(Boolean(linkedCode));
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(inviteCodeSchema),
    defaultValues: { code: linkedCode ? formatInviteCode(linkedCode) : '' },
  });
  const { mutate, isPending } = useMutation(getAppInvite, {
    onSuccess: setInvite,
    onError: error => {
      setError('code', { message: getErrorMessage(error) });
      return true;
    },
  });

  const isOpeningLink = isLinkPending && !isOffline;
  const openLink = useEffectEvent(async () => {
    await mutate({ code: linkedCode });
    setIsLinkPending(false);
  });
  useEffect(() => {
    if (isOpeningLink) {
      openLink();
    }
  }, [isOpeningLink]);

  return { control, submit: handleSubmit(mutate), isPending, isOpeningLink, invite };
}
