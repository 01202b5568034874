import { formatWeekday, LIMITS } from '@five-side/functions/domain';
import { Card, ListRow, Stepper, useSnackbar } from '../../../../components';
import { WeekdayHours } from './WeekdayHours';

const SLOT_DURATION_STEP_MINUTES = 5;

/** `draft` is the result of `useHoursDraft`. */
export function WeeklyHoursEditor({ draft }) {
  const showSnackbar = useSnackbar();
  const { slotDurationMinutes } = draft.slotTemplate;

  function copyToAllDays(day) {
    draft.copyToAllDays(day);
    showSnackbar(`${formatWeekday(day.weekday)}'s hours copied to every open day`);
  }

  return (
    <>
      <Card>
        <ListRow
          title="Slot length"
          subtitle="In minutes"
          action={
            <Stepper
              label="slot length"
              value={slotDurationMinutes}
              min={LIMITS.minSlotDurationMinutes}
              max={LIMITS.maxSlotDurationMinutes}
              step={SLOT_DURATION_STEP_MINUTES}
              onChange={draft.setSlotDuration}
            />
          }
        />
      </Card>
      <Card>
        {draft.days.map(day => (
          <WeekdayHours
            key={day.weekday}
            day={day}
            slotDurationMinutes={slotDurationMinutes}
            onChange={fields => draft.updateDay(day.weekday, fields)}
            onCopy={() => copyToAllDays(day)}
          />
        ))}
      </Card>
    </>
  );
}
