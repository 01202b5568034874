import { useCallback, useState } from 'react';
import { toggleItem } from '../toggleItem';

/** `selectedIds` is null outside selection mode. */
export function useSlotSelection() {
  const [selectedIds, setSelectedIds] = useState(null);
  const toggleSlot = useCallback(id => setSelectedIds(ids => toggleItem(ids ?? [], id)), []);
  return { selectedIds, setSelectedIds, toggleSlot, endSelection: () => setSelectedIds(null) };
}
