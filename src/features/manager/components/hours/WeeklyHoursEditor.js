import { formatWeekday, LIMITS } from '@five-side/functions/domain';
import {
  Card,
  Column,
  FieldMessage,
  Row,
  Stepper,
  Text,
  useSnackbar,
} from '../../../../components';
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
        <Row canWrap isSpread>
          <Column>
            <Text variant="rowTitle">Slot length</Text>
            <Text variant="caption" color="textMuted">
              In minutes
            </Text>
          </Column>
          <Stepper
            label="slot length"
            value={slotDurationMinutes}
            min={LIMITS.minSlotDurationMinutes}
            max={LIMITS.maxSlotDurationMinutes}
            step={SLOT_DURATION_STEP_MINUTES}
            onChange={draft.setSlotDuration}
          />
        </Row>
      </Card>
      <Card>
        <FieldMessage hint="A day can close after midnight. The copy button gives its hours to every open day." />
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
