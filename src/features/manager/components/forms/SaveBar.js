import { ActionBar, Button, Column, IconButton, Row, Text } from '../../../../components';

/** The footer of a console form. `summary` is an optional line above the buttons. */
export function SaveBar({ title, summary, isPending, isDisabled, onSave, onReset }) {
  return (
    <ActionBar offlineAction="save">
      <Column gap="sm" isFlexible>
        {summary ? (
          <Text variant="label" align="center" aria-live="polite" maxFontSizeMultiplier={1.4}>
            {summary}
          </Text>
        ) : null}
        <Row gap="sm">
          {onReset ? <IconButton icon="undo" label="Undo changes" onPress={onReset} /> : null}
          <Column isFlexible>
            <Button
              title={title}
              requiresConnection
              isLoading={isPending}
              isDisabled={isDisabled}
              onPress={onSave}
            />
          </Column>
        </Row>
      </Column>
    </ActionBar>
  );
}
