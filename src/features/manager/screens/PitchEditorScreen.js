import { Card, DiscardChangesGuard, FormTextField, Screen, StackHeader } from '../../../components';
import { useLeaveAfterSave } from '../../../hooks/useLeaveAfterSave';
import { useNewDocumentId } from '../../../hooks/useNewDocumentId';
import { FormSwitchRow } from '../components/forms/FormSwitchRow';
import { PeakPriceSection } from '../components/forms/PeakPriceSection';
import { PriceField } from '../components/forms/PriceField';
import { SaveBar } from '../components/forms/SaveBar';
import { useFormSubmission } from '../hooks/useFormSubmission';
import { useManagedComplex } from '../hooks/useManagedComplex';
import { usePitchForm } from '../hooks/usePitchForm';
import { savePitch } from '../managerApi';

/** Creates a pitch when the route has no `pitchId`. */
export function PitchEditorScreen({ navigation, route }) {
  const { complexId, pitchId } = route.params;
  const { complex, pitches } = useManagedComplex();
  const form = usePitchForm({ pitch: pitches.find(({ id }) => id === pitchId), pitches });
  const { control } = form;
  const { isLeaving, leaveWith } = useLeaveAfterSave();
  const { submit, isPending } = useFormSubmission(form, savePitch, {
    extraInput: { complexId, pitchId, newPitchId: useNewDocumentId('pitches') },
    successMessage: 'Pitch saved',
    onSuccess: () => leaveWith(navigation.goBack),
  });

  return (
    <Screen
      header={<StackHeader title={pitchId ? 'Edit pitch' : 'New pitch'} subtitle={complex.name} />}
      footer={<SaveBar title="Save pitch" isPending={isPending} onSave={submit} />}
    >
      <Card>
        <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
        <PriceField
          control={control}
          name="pricePerSlot"
          label="Price per slot"
          hint="For the whole pitch. Existing bookings keep their price."
          currency={complex.currency}
        />
        <FormSwitchRow
          control={control}
          name="active"
          title="Active"
          subtitle="Players can only book an active pitch"
        />
      </Card>
      <PeakPriceSection control={control} currency={complex.currency} />
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !isLeaving} />
    </Screen>
  );
}
