import { DiscardChangesGuard, Screen, StackHeader } from '../../../components';
import { useLeaveAfterSave } from '../../../hooks/useLeaveAfterSave';
import { useNewDocumentId } from '../../../hooks/useNewDocumentId';
import { ComplexFields } from '../components/forms/ComplexFields';
import { SaveBar } from '../components/forms/SaveBar';
import { useComplexForm } from '../hooks/useComplexForm';
import { useFormSubmission } from '../hooks/useFormSubmission';
import { saveComplex } from '../managerApi';

export function NewComplexScreen({ navigation }) {
  const form = useComplexForm();
  const { isLeaving, leaveWith } = useLeaveAfterSave();
  const { submit, isPending } = useFormSubmission(form, saveComplex, {
    extraInput: { newComplexId: useNewDocumentId('complexes') },
    onSuccess: ({ complexId }) =>
      leaveWith(() => navigation.reset({ routes: [{ name: 'Console', params: { complexId } }] })),
  });

  return (
    <Screen
      header={<StackHeader title="New complex" subtitle="Step 1 of 3" />}
      footer={<SaveBar title="Save and continue" isPending={isPending} onSave={submit} />}
    >
      <ComplexFields form={form} />
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !isLeaving} />
    </Screen>
  );
}
