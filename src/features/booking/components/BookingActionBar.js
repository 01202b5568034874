import { StyleSheet } from 'react-native';
import { ActionBar, Button, Column, Notice, Text } from '../../../components';
import { SPACING } from '../../../theme';

/** The price and Confirm. With `slotErrorMessage` it offers another slot instead. */
export function BookingActionBar({
  priceText,
  isFreeGame,
  isPending,
  slotErrorMessage,
  onConfirm,
  onChangeSlot,
}) {
  if (slotErrorMessage) {
    return (
      <ActionBar>
        <Column gap="sm" isFlexible>
          <Notice tone="danger" icon="alert-circle-outline" message={slotErrorMessage} />
          <Button title="Pick another slot" onPress={onChangeSlot} />
        </Column>
      </ActionBar>
    );
  }
  return (
    <ActionBar offlineAction="book">
      <Column isFlexible style={styles.price}>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
          {isFreeGame ? 'Free game' : 'Pay at the complex'}
        </Text>
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {priceText}
        </Text>
      </Column>
      <Button
        title="Confirm"
        requiresConnection
        isLoading={isPending}
        onPress={onConfirm}
        style={styles.button}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  price: { paddingLeft: SPACING.sm },
  button: { minWidth: '46%' },
});
