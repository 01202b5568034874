import { formatCount } from '@five-side/functions/domain';
import { ActionBar, Button, Column } from '../../../../components';
import { UnblockButton } from '../UnblockButton';

/** Blocks the free slots among the selected `entries`, or unblocks the others. */
export function SelectionBar({ entries, onBlock, onDone }) {
  const freeEntries = entries.filter(({ status }) => status === 'free');
  const blockedEntries = entries.filter(({ status }) => status !== 'free');
  return (
    <ActionBar offlineAction="change slots">
      {blockedEntries.length > 0 ? (
        <Column isFlexible>
          <UnblockButton
            title={`Unblock ${formatCount(blockedEntries.length, 'slot')}`}
            slots={blockedEntries}
            onUnblocked={onDone}
          />
        </Column>
      ) : null}
      {freeEntries.length > 0 || blockedEntries.length === 0 ? (
        <Column isFlexible>
          <Button
            title={
              entries.length > 0
                ? `Block ${formatCount(freeEntries.length, 'slot')}`
                : 'Tap slots to select them'
            }
            requiresConnection
            isDisabled={entries.length === 0}
            onPress={() => onBlock(freeEntries)}
          />
        </Column>
      ) : null}
    </ActionBar>
  );
}
