import { useLiveDocument } from '../../../store/useLiveQuery';

export function useComplex(complexId) {
  return useLiveDocument(complexId && `complexes/${complexId}`);
}
