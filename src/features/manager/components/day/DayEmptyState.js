import { getGeneratedDates, LIMITS } from '@five-side/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState } from '../../../../components';

export function DayEmptyState({
  complex,
  businessDate,
  now,
  segment,
  hasSlots,
  hasFreeSlots,
  onShowFreeSlots,
}) {
  const navigation = useNavigation();
  const generatedDates = getGeneratedDates(complex, now);

  if (hasSlots || businessDate < generatedDates[0]) {
    return segment === 'free' ? (
      <EmptyState
        icon="calendar-check-outline"
        title="No free slots"
        message="Every slot on this day is taken or over."
      />
    ) : (
      <EmptyState
        icon="calendar-blank-outline"
        title="No bookings"
        message="Bookings and blocked slots for this day show up here."
      >
        {hasFreeSlots ? (
          <Button title="Block a slot" variant="secondary" onPress={onShowFreeSlots} />
        ) : null}
      </EmptyState>
    );
  }
  if (businessDate > generatedDates.at(-1)) {
    return (
      <EmptyState
        icon="calendar-clock-outline"
        title="No slots yet"
        message={`Slots appear ${LIMITS.generatedDateCount} days ahead. To keep this day free of bookings, add a closure.`}
      >
        <Button
          title="Add a closure"
          variant="secondary"
          onPress={() => navigation.navigate('NewClosure', { complexId: complex.id })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="clock-outline"
      title="No slots on this day"
      message="Slots follow your opening hours, on each active pitch."
    >
      <Button
        title="Check my hours"
        variant="secondary"
        onPress={() => navigation.jumpTo('Hours')}
      />
    </EmptyState>
  );
}
