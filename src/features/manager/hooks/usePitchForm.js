import { pitchFormSchema } from '@five-side/functions/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

const DEFAULT_PEAK_PERIOD = { weekdays: [1, 2, 3, 4, 5], startsAt: '18:00', endsAt: '22:00' };

function formatAmount(amount) {
  return amount === undefined ? '' : amount.toFixed(Number.isInteger(amount) ? 0 : 2);
}

/** Without a `pitch`, the form starts from the prices of the last of `pitches`. */
export function usePitchForm({ pitch, pitches }) {
  const { pricePerSlot, peakPriceRule } = pitch ?? pitches.at(-1) ?? {};
  return useForm({
    resolver: yupResolver(pitchFormSchema),
    defaultValues: {
      name: pitch?.name ?? `Pitch ${pitches.length + 1}`,
      active: pitch?.active ?? true,
      pricePerSlot: formatAmount(pricePerSlot),
      hasPeakPrice: Boolean(peakPriceRule),
      peakPriceRule: {
        ...(peakPriceRule ?? DEFAULT_PEAK_PERIOD),
        price: formatAmount(peakPriceRule?.price),
      },
    },
  });
}
