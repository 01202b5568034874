import { getBookableDates, getCalendarDate, getFirstOpenDate } from '@five-side/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DateStrip, Notice } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { useIsOffline } from '../../../store/connectivitySlice';
import { createStylesHook, SPACING } from '../../../theme';
import { ComplexHeader, HEADER_COLLAPSE_OFFSET } from './ComplexHeader';
import { ComplexTopBar, TOP_BAR_HEIGHT } from './ComplexTopBar';
import { SlotGrid } from './SlotGrid';

/**
 * `params` may hold `businessDate`, `distanceKm` and a `note` about that date. `useFreeGame`,
 * `replayOfMatchId` and `formValues` are passed on to Booking confirm.
 */
export function ComplexCalendar({ complex, params }) {
  const { distanceKm, note, useFreeGame, replayOfMatchId, formValues } = params;
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const insets = useSafeAreaInsets();
  // Offline, the banner takes the top inset.
  const topInset = useIsOffline() ? 0 : insets.top;
  const [isCollapsed, setIsCollapsed] = useState(false);

  const dates = getBookableDates(complex, now);
  const businessDate = dates.includes(params.businessDate)
    ? params.businessDate
    : getFirstOpenDate(complex, now);
  const nextDate = dates[dates.indexOf(businessDate) + 1];
  const selectDate = date => navigation.setParams({ businessDate: date, note: undefined });
  const openSlot = useCallback(
    slot =>
      navigation.navigate('BookingConfirm', {
        slot,
        replayOfMatchId,
        formValues: { useFreeGame, ...formValues },
      }),
    [navigation, replayOfMatchId, useFreeGame, formValues],
  );

  // The strip must stop under the top bar, so it carries that much padding, overlapping the header.
  const stickyOffset = topInset + TOP_BAR_HEIGHT;
  const header = (
    <View style={{ marginBottom: -stickyOffset }}>
      <ComplexHeader complex={complex} distanceKm={distanceKm} topInset={topInset} />
      {note ? <Notice message={note} style={styles.note} /> : null}
    </View>
  );
  const dateStrip = (
    <View style={{ paddingTop: stickyOffset }}>
      <DateStrip
        dates={dates}
        today={getCalendarDate(now, complex.timezone)}
        selectedDate={businessDate}
        onSelect={selectDate}
        style={styles.dateStrip}
      />
    </View>
  );

  return (
    <>
      <SlotGrid
        complex={complex}
        businessDate={businessDate}
        now={now}
        header={header}
        stickyHeader={dateStrip}
        onSelectSlot={openSlot}
        onSelectNextDate={nextDate && (() => selectDate(nextDate))}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y >= HEADER_COLLAPSE_OFFSET)
        }
      />
      <ComplexTopBar title={complex.name} topInset={topInset} isOpaque={isCollapsed} />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  note: { marginHorizontal: SPACING.gutter, marginTop: SPACING.md },
  dateStrip: { paddingVertical: SPACING.md, backgroundColor: colors.background },
}));
