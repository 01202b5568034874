import { getListingFields } from '@five-side/functions/domain';
import { useState } from 'react';
import { Screen, SegmentedControl } from '../../../components';
import { useMutation } from '../../../hooks/useMutation';
import { ClosureList } from '../components/closures/ClosureList';
import { ConsoleHeader } from '../components/ConsoleHeader';
import { HoursSaveBar } from '../components/hours/HoursSaveBar';
import { WeeklyHoursEditor } from '../components/hours/WeeklyHoursEditor';
import { TabChangesGuard } from '../components/TabChangesGuard';
import { useHoursDraft } from '../hooks/useHoursDraft';
import { useManagedComplex } from '../hooks/useManagedComplex';
import { saveSlotTemplate } from '../managerApi';

const SEGMENTS = [
  { value: 'weekly', title: 'Weekly hours' },
  { value: 'closures', title: 'Closures' },
];

export function HoursScreen({ navigation }) {
  const { complex, pitches } = useManagedComplex();
  const [segment, setSegment] = useState('weekly');
  const draft = useHoursDraft(complex);
  const isFirstSetup = !complex.slotTemplate;
  const opensBooking = !complex.isListed && getListingFields(draft, pitches).isListed;
  const { mutate, isPending } = useMutation(saveSlotTemplate, {
    successMessage: opensBooking ? 'Hours saved. Players can book now.' : 'Hours saved',
    onSuccess() {
      draft.markSaved();
      if (isFirstSetup) {
        navigation.jumpTo('Day');
      }
    },
  });
  const showsSaveBar = segment === 'weekly' && (draft.hasChanges || isFirstSetup || isPending);

  return (
    <Screen
      header={<ConsoleHeader complex={complex} />}
      footer={
        showsSaveBar && (
          <HoursSaveBar
            complex={complex}
            pitches={pitches}
            draft={draft}
            isPending={isPending}
            onSave={() => mutate({ complexId: complex.id, ...draft.slotTemplate })}
          />
        )
      }
    >
      <SegmentedControl segments={SEGMENTS} value={segment} onChange={setSegment} />
      {segment === 'weekly' ? (
        <WeeklyHoursEditor draft={draft} />
      ) : (
        <ClosureList complex={complex} pitches={pitches} />
      )}
      <TabChangesGuard hasChanges={draft.hasChanges} />
    </Screen>
  );
}
