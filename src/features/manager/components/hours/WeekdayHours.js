import {
  closesNextDay,
  countDailySlots,
  formatCount,
  formatWeekday,
} from '@five-side/functions/domain';
import { Column, FieldMessage, IconButton, Row, SwitchRow } from '../../../../components';
import { FieldPair } from '../forms/FieldPair';
import { TimeButton } from '../forms/TimeButton';

function describeDay(day, slotDurationMinutes) {
  const slotCount = formatCount(countDailySlots(day, slotDurationMinutes), 'slot');
  return `${slotCount} per pitch${closesNextDay(day) ? ' · closes the next day' : ''}`;
}

export function WeekdayHours({ day, slotDurationMinutes, onChange, onCopy }) {
  const weekdayName = formatWeekday(day.weekday);
  return (
    <Column gap="xs">
      <SwitchRow
        title={weekdayName}
        subtitle={day.isOpen ? describeDay(day, slotDurationMinutes) : 'Closed'}
        isOn={day.isOpen}
        onChange={isOpen => onChange({ isOpen })}
      />
      {day.isOpen ? (
        <Row gap="sm">
          <Column isFlexible>
            <FieldPair minFieldWidth={90}>
              <TimeButton
                label={`${weekdayName} opens`}
                value={day.opensAt}
                onChange={opensAt => onChange({ opensAt })}
              />
              <TimeButton
                label={`${weekdayName} closes`}
                value={day.closesAt}
                isInvalid={Boolean(day.errorMessage)}
                onChange={closesAt => onChange({ closesAt })}
              />
            </FieldPair>
          </Column>
          <IconButton
            icon="content-copy"
            label={`Copy ${weekdayName} to all days`}
            onPress={onCopy}
          />
        </Row>
      ) : null}
      <FieldMessage errorMessage={day.errorMessage} />
    </Column>
  );
}
