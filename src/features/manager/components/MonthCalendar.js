import {
  addCalendarDays,
  formatCalendarDate,
  formatWeekday,
  getIsoWeekday,
  WEEKDAYS,
} from '@five-side/functions/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Column, IconButton, Row, Text, Touchable } from '../../../components';
import { createStylesHook, RADII } from '../../../theme';

const MAX_FONT_SCALE = 1.3;
const MAX_DAYS_PER_MONTH = 31;

function getMonthStart(date) {
  return formatCalendarDate(date, 'YYYY-MM-01');
}

/** Returns the month's weeks from Monday, with null for the days of other months. */
function getWeeks(monthStart) {
  const gridStart = addCalendarDays(monthStart, 1 - getIsoWeekday(monthStart));
  return Array.from({ length: 6 }, (_, weekIndex) =>
    WEEKDAYS.map(weekday => {
      const date = addCalendarDays(gridStart, weekIndex * 7 + weekday - 1);
      return getMonthStart(date) === monthStart ? date : null;
    }),
  );
}

function DayCell({ date, today, range, isDisabled, onSelect }) {
  const styles = useStyles();
  const isEndpoint = date === range?.startDate || date === range?.endDate;
  const isInRange = range !== null && range.startDate <= date && date <= range.endDate;
  const restingColor = isDisabled ? 'controlBorder' : 'text';
  return (
    <Touchable
      label={formatCalendarDate(date, 'dddd D MMMM YYYY')}
      aria-selected={isInRange}
      isDisabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        date === today && styles.today,
        isInRange && styles.inRange,
        isEndpoint && styles.endpoint,
      ]}
    >
      <Text
        variant={isDisabled ? 'bodyLarge' : 'rowTitle'}
        color={isEndpoint ? 'onAccent' : restingColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatCalendarDate(date, 'D')}
      </Text>
    </Touchable>
  );
}

/** Highlights `range`, which is `{ startDate, endDate }` or null. Dates are `YYYY-MM-DD`. */
export function MonthCalendar({ today, range, minDate = '', onSelect }) {
  const styles = useStyles();
  const [monthStart, setMonthStart] = useState(getMonthStart(range?.startDate ?? today));
  const shiftMonth = dayCount =>
    setMonthStart(getMonthStart(addCalendarDays(monthStart, dayCount)));

  return (
    <Column gap="xs">
      <Row gap="sm">
        <Text
          variant="heading"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.month}
        >
          {formatCalendarDate(monthStart, 'MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={monthStart <= minDate}
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => shiftMonth(MAX_DAYS_PER_MONTH)}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map(weekday => (
          <View key={weekday} style={styles.cell}>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatWeekday(weekday, 'ddd')}
            </Text>
          </View>
        ))}
      </View>
      {getWeeks(monthStart).map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {dates.map((date, dayIndex) =>
            date ? (
              <DayCell
                key={date}
                date={date}
                today={today}
                range={range}
                isDisabled={date < minDate}
                onSelect={onSelect}
              />
            ) : (
              <View key={dayIndex} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  month: { flex: 1 },
  // Seven touch targets of 44 need more than a width of 320 leaves between the gutters.
  week: { flexDirection: 'row', marginHorizontal: -10 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.slot,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.controlBorder },
  inRange: { borderRadius: 0, backgroundColor: colors.accentTint },
  endpoint: {
    borderRadius: RADII.slot,
    backgroundColor: colors.accent,
    borderColor: colors.accent,
  },
}));
