import { formatWeekday, WEEKDAYS } from '@five-side/functions/domain';
import { useController, useWatch } from 'react-hook-form';
import { Card, Chip, FieldMessage, LabelledField, Row } from '../../../../components';
import { toggleItem } from '../../toggleItem';
import { FieldPair } from './FieldPair';
import { FormSwitchRow } from './FormSwitchRow';
import { PriceField } from './PriceField';
import { TimeButton } from './TimeButton';

function WeekdaysField({ control }) {
  const { field, fieldState } = useController({ control, name: 'peakPriceRule.weekdays' });
  return (
    <LabelledField label="Peak days" errorMessage={fieldState.error?.message}>
      <Row gap="sm" canWrap>
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            title={formatWeekday(weekday, 'ddd')}
            label={formatWeekday(weekday)}
            isSelected={field.value.includes(weekday)}
            onPress={() => field.onChange(toggleItem(field.value, weekday).sort())}
          />
        ))}
      </Row>
    </LabelledField>
  );
}

function TimeField({ control, name, label }) {
  const { field } = useController({ control, name });
  return (
    <LabelledField label={label}>
      <TimeButton label={label} value={field.value} onChange={field.onChange} />
    </LabelledField>
  );
}

export function PeakPriceSection({ control, currency }) {
  const hasPeakPrice = useWatch({ control, name: 'hasPeakPrice' });
  return (
    <Card>
      <FormSwitchRow
        control={control}
        name="hasPeakPrice"
        title="Peak price"
        subtitle="A different price at your busiest times"
        icon="lightning-bolt-outline"
      />
      {hasPeakPrice ? (
        <>
          <PriceField
            control={control}
            name="peakPriceRule.price"
            label="Peak price per slot"
            currency={currency}
          />
          <WeekdaysField control={control} />
          <FieldPair>
            <TimeField control={control} name="peakPriceRule.startsAt" label="Peak starts" />
            <TimeField control={control} name="peakPriceRule.endsAt" label="Peak ends" />
          </FieldPair>
          <FieldMessage hint="Applies to slots that start in this period, which can run past midnight." />
        </>
      ) : null}
    </Card>
  );
}
