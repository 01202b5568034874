import { FormTextField } from '../../../../components';
import {
  formatCurrency,
  formatTimezone,
  getCurrencyOptions,
  getTimezoneOptions,
} from '../../regionalOptions';
import { FormSection } from './FormSection';
import { FormSelectField } from './FormSelectField';
import { LoyaltySection } from './LoyaltySection';
import { PositionSection } from './PositionSection';

/** `form` is the result of `useForm`. */
export function ComplexFields({ form }) {
  const { control } = form;
  return (
    <>
      <FormSection title="Details" icon="domain">
        <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
        <FormTextField
          control={control}
          name="address"
          label="Address"
          autoComplete="street-address"
          autoCapitalize="words"
        />
        <FormTextField control={control} name="city" label="City" autoCapitalize="words" />
        <FormTextField
          control={control}
          name="phoneNumber"
          label="Phone (optional)"
          hint="Shown to players when it's too late to cancel in the app."
          inputMode="tel"
          autoComplete="tel"
        />
      </FormSection>
      <PositionSection form={form} />
      <FormSection title="Time and money" icon="earth">
        <FormSelectField
          control={control}
          name="timezone"
          label="Time zone"
          hint="Every slot is shown in this time zone."
          searchLabel="Search by city"
          noMatchMessage="No time zone has that name. Try your capital, or the nearest large city."
          formatValue={formatTimezone}
          getOptions={getTimezoneOptions}
        />
        <FormSelectField
          control={control}
          name="currency"
          label="Currency"
          searchLabel="Search by code or symbol"
          noMatchMessage="No currency matches. Try its three-letter code, such as EUR."
          formatValue={formatCurrency}
          getOptions={getCurrencyOptions}
        />
      </FormSection>
      <LoyaltySection form={form} />
    </>
  );
}
