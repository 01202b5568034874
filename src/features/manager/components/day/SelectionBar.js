import { formatCount } from '@five-side/functions/domain';
import { ActionBar, Button, Column } from '../../../../components';
import { UnblockButton } from '../UnblockButton';

/** The selected `entries` are either all free or all blocked. */
export function SelectionBar({ entries, onBlock, onDone }) {
  const slotCount = formatCount(entries.length, 'slot');
  return (
    <ActionBar offlineAction="change slots">
      <Column isFlexible>
        {entries.some(({ status }) => status !== 'free') ? (
          <UnblockButton title={`Unblock ${slotCount}`} slots={entries} onUnblocked={onDone} />
        ) : (
          <Button
            title={entries.length > 0 ? `Block ${slotCount}` : 'Tap slots to select them'}
            requiresConnection
            isDisabled={entries.length === 0}
            onPress={() => onBlock(entries)}
          />
        )}
      </Column>
    </ActionBar>
  );
}
