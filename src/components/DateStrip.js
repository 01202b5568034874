import { formatCalendarDate } from '@five-side/functions/domain';
import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { createStylesHook, RADII, SPACING } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TILE_WIDTH = 58;
const MAX_FONT_SCALE = 1.3;

function DateTile({ date, isToday, isSelected, onPress }) {
  const styles = useStyles();
  const captionProps = {
    variant: 'caption',
    color: isSelected ? 'accentText' : 'textMuted',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
  return (
    <Touchable
      role="tab"
      label={formatCalendarDate(date, 'dddd D MMMM')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Text {...captionProps}>{isToday ? 'Today' : formatCalendarDate(date, 'ddd')}</Text>
      <Text
        variant="subtitle"
        color={isSelected ? 'accentText' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatCalendarDate(date, 'D')}
      </Text>
      <Text {...captionProps}>{formatCalendarDate(date, 'MMM')}</Text>
    </Touchable>
  );
}

/** A full-width row of `YYYY-MM-DD` dates that keeps the selected one in view. */
export function DateStrip({ dates, today, selectedDate, onSelect, style }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const { width } = useWindowDimensions();
  const selectedCenter =
    SPACING.gutter + dates.indexOf(selectedDate) * (TILE_WIDTH + SPACING.sm) + TILE_WIDTH / 2;
  const offset = Math.max(0, selectedCenter - width / 2);
  const scrollToSelection = useCallback(
    animated => scrollRef.current.scrollTo({ x: offset, animated }),
    [offset],
  );

  useEffect(() => {
    scrollToSelection(true);
  }, [scrollToSelection]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollToSelection(false)}
      style={[styles.strip, style]}
      contentContainerStyle={styles.content}
    >
      {dates.map(date => (
        <DateTile
          key={date}
          date={date}
          isToday={date === today}
          isSelected={date === selectedDate}
          onPress={() => onSelect(date)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  tile: {
    width: TILE_WIDTH,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.dateTile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
