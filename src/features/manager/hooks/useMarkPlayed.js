import { useMutation } from '../../../hooks/useMutation';
import { markMatchPlayed } from '../managerApi';

export function useMarkPlayed(onSuccess) {
  return useMutation(markMatchPlayed, { successMessage: 'Marked as played', onSuccess });
}
