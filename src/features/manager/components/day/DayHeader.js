import { addCalendarDays, LIMITS } from '@five-side/functions/domain';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet, Button, DateStrip, IconButton } from '../../../../components';
import { SPACING } from '../../../../theme';
import { ConsoleHeader } from '../ConsoleHeader';
import { MonthCalendar } from '../MonthCalendar';

const PAST_DATE_COUNT = 7;

function listDatesAround(date) {
  return Array.from({ length: PAST_DATE_COUNT + LIMITS.generatedDateCount }, (_, index) =>
    addCalendarDays(date, index - PAST_DATE_COUNT),
  );
}

/** The strip holds the dates near today. The calendar reaches any other, and moves the strip there. */
export function DayHeader({ complex, today, date, onSelect }) {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dates = useMemo(() => {
    const datesAroundToday = listDatesAround(today);
    return datesAroundToday.includes(date) ? datesAroundToday : listDatesAround(date);
  }, [today, date]);

  function selectCalendarDate(calendarDate) {
    setIsCalendarOpen(false);
    onSelect(calendarDate);
  }

  return (
    <>
      <ConsoleHeader
        complex={complex}
        action={
          <IconButton
            icon="calendar-month-outline"
            label="Go to a date"
            onPress={() => setIsCalendarOpen(true)}
          />
        }
      />
      <DateStrip
        dates={dates}
        today={today}
        selectedDate={date}
        onSelect={onSelect}
        style={styles.strip}
      />
      <BottomSheet
        isVisible={isCalendarOpen}
        title="Go to a date"
        onClose={() => setIsCalendarOpen(false)}
      >
        <MonthCalendar
          today={today}
          range={{ startDate: date, endDate: date }}
          onSelect={selectCalendarDate}
        />
        <Button
          title="Back to today"
          variant="secondary"
          onPress={() => selectCalendarDate(today)}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ strip: { marginTop: SPACING.xs, marginBottom: SPACING.sm } });
