import { getCurrencySymbol } from '@five-side/functions/domain';
import { FormTextField, Text } from '../../../../components';

export function PriceField({ currency, ...fieldProps }) {
  return (
    <FormTextField
      inputMode="decimal"
      leading={
        <Text aria-hidden variant="rowTitle" color="textMuted">
          {getCurrencySymbol(currency)}
        </Text>
      }
      {...fieldProps}
    />
  );
}
