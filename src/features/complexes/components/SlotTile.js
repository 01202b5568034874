import { formatPrice, formatTime } from '@five-side/functions/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { createStylesHook, RADII, SPACING } from '../../../theme';

export const SLOT_TILE_HEIGHT = 52;
const MAX_FONT_SCALE = 1.6;

function getCaption({ complex, pitch, slot }) {
  if (slot.status !== 'free') {
    const text = slot.closureId ? 'Closed' : 'Taken';
    return { text, spokenText: text.toLowerCase(), variant: 'caption', color: 'textMuted' };
  }
  if (slot.price !== pitch.pricePerSlot) {
    const text = formatPrice(slot.price, complex.currency);
    return { text, spokenText: `free, ${text}`, variant: 'captionStrong', color: 'accentText' };
  }
  return { text: 'Free', spokenText: 'free', variant: 'captionStrong', color: 'success' };
}

export const SlotTile = memo(function SlotTile({ complex, pitch, slot, columnCount, onSelect }) {
  const styles = useStyles();
  const isFree = slot.status === 'free';
  const time = formatTime(slot.startsAt, complex.timezone);
  const caption = getCaption({ complex, pitch, slot });
  return (
    <View style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
      <Touchable
        label={`${pitch.name}, ${time}, ${caption.spokenText}`}
        isDisabled={!isFree}
        onPress={() => onSelect(slot)}
        style={[styles.tile, isFree ? styles.free : styles.unavailable]}
      >
        <Text
          variant={isFree ? 'rowTitle' : 'bodyLarge'}
          color={isFree ? 'text' : 'textMuted'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {time}
        </Text>
        <Text
          variant={caption.variant}
          color={caption.color}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {caption.text}
        </Text>
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook(({ colors, shadows }) => ({
  cell: { padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    minHeight: SLOT_TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.slot,
    borderWidth: 1,
    borderColor: colors.border,
  },
  free: { backgroundColor: colors.surface, boxShadow: shadows.card },
  unavailable: { borderStyle: 'dashed' },
}));
