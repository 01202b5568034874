import { Screen } from '../../../components';
import { ConsoleHeader } from '../components/ConsoleHeader';
import { ComplexFields } from '../components/forms/ComplexFields';
import { SaveBar } from '../components/forms/SaveBar';
import { TabChangesGuard } from '../components/TabChangesGuard';
import { UnlistedNotice } from '../components/UnlistedNotice';
import { getComplexFormValues, useComplexForm } from '../hooks/useComplexForm';
import { useFormSubmission } from '../hooks/useFormSubmission';
import { useManagedComplex } from '../hooks/useManagedComplex';
import { saveComplex } from '../managerApi';

export function ComplexSettingsScreen() {
  const { complex } = useManagedComplex();
  const form = useComplexForm(complex);
  const { isDirty } = form.formState;
  const resetTo = fields => form.reset(getComplexFormValues(fields), { keepDirtyValues: false });
  const { submit, isPending } = useFormSubmission(form, saveComplex, {
    extraInput: { complexId: complex.id },
    successMessage: 'Complex saved',
    onSuccess: (_, savedFields) => resetTo(savedFields),
  });

  return (
    <Screen
      header={<ConsoleHeader complex={complex} />}
      footer={
        (isDirty || isPending) && (
          <SaveBar
            title="Save changes"
            isPending={isPending}
            onSave={submit}
            onReset={() => resetTo(complex)}
          />
        )
      }
    >
      <UnlistedNotice complex={complex} />
      <ComplexFields form={form} />
      <TabChangesGuard hasChanges={isDirty} />
    </Screen>
  );
}
