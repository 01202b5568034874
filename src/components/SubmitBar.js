import { ActionBar } from './ActionBar';
import { Button } from './Button';
import { Column } from './layout';

/** An `ActionBar` whose one button needs a connection. Other props go to the `Button`. */
export function SubmitBar({ offlineAction, ...buttonProps }) {
  return (
    <ActionBar offlineAction={offlineAction}>
      <Column isFlexible>
        <Button requiresConnection {...buttonProps} />
      </Column>
    </ActionBar>
  );
}
