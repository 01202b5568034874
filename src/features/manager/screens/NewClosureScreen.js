import {
  formatCount,
  getCurrentBusinessDate,
  isCoveredByClosure,
} from '@five-side/functions/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Chip,
  DiscardChangesGuard,
  LabelledField,
  Row,
  Screen,
  StackHeader,
} from '../../../components';
import { useLeaveAfterSave } from '../../../hooks/useLeaveAfterSave';
import { useMutation } from '../../../hooks/useMutation';
import { useNewDocumentId } from '../../../hooks/useNewDocumentId';
import { useNow } from '../../../hooks/useNow';
import { formatClosureDates } from '../closureText';
import { SaveBar } from '../components/forms/SaveBar';
import { MonthCalendar } from '../components/MonthCalendar';
import { useManagedComplex } from '../hooks/useManagedComplex';
import { useUpcomingBookings } from '../hooks/useUpcomingBookings';
import { addClosure } from '../managerApi';
import { toggleItem } from '../toggleItem';

/** A first tap picks one day, a tap on a later day extends it, and any other tap starts again. */
function extendRange(range, date) {
  const canExtend = range !== null && range.startDate === range.endDate && date > range.startDate;
  return { startDate: canExtend ? range.startDate : date, endDate: date };
}

function describeClosure(closure, bookings = []) {
  const bookingCount = bookings.filter(booking => isCoveredByClosure(closure, booking)).length;
  const dates = formatClosureDates(closure);
  return bookingCount === 0
    ? dates
    : `${dates}\n${formatCount(bookingCount, 'booking')} to keep or cancel next`;
}

export function NewClosureScreen({ navigation }) {
  const { complex, pitches } = useManagedComplex();
  const complexId = complex.id;
  const today = getCurrentBusinessDate(complex, useNow());
  const [range, setRange] = useState(null);
  const [pitchIds, setPitchIds] = useState([]);
  const closure = { id: useNewDocumentId('complexes'), ...range, pitchIds };
  const { bookings } = useUpcomingBookings(complex);
  const { isLeaving, leaveWith } = useLeaveAfterSave();
  const { mutate, isPending } = useMutation(addClosure, {
    successMessage: 'Closure added',
    onSuccess: () => leaveWith(() => navigation.replace('ClosureDetail', { complexId, closure })),
  });

  return (
    <Screen
      header={<StackHeader title="New closure" subtitle={complex.name} />}
      footer={
        <SaveBar
          title="Close these days"
          summary={range ? describeClosure(closure, bookings) : 'Tap the first day, then the last'}
          isPending={isPending}
          isDisabled={range === null}
          onSave={() => mutate({ complexId, closureId: closure.id, ...range, pitchIds })}
        />
      }
    >
      <MonthCalendar
        today={today}
        minDate={today}
        range={range}
        onSelect={date => setRange(extendRange(range, date))}
      />
      <LabelledField label="Pitches to close">
        <Row gap="sm" canWrap>
          <Chip
            role="checkbox"
            title="All pitches"
            isSelected={pitchIds.length === 0}
            onPress={() => setPitchIds([])}
          />
          {pitches.map(({ id, name }) => (
            <Chip
              key={id}
              role="checkbox"
              title={name}
              isSelected={pitchIds.includes(id)}
              onPress={() => setPitchIds(toggleItem(pitchIds, id))}
              style={styles.chip}
            />
          ))}
        </Row>
      </LabelledField>
      <DiscardChangesGuard hasChanges={range !== null && !isLeaving} />
    </Screen>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: '100%' } });
