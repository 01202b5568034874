import { getCurrentBusinessDate, getPendingClosures } from '@five-side/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, EmptyState, ListRow } from '../../../../components';
import { useNow } from '../../../../hooks/useNow';
import { formatClosureDates, formatClosurePitches } from '../../closureText';

export function ClosureList({ complex, pitches }) {
  const navigation = useNavigation();
  const complexId = complex.id;
  const closures = getPendingClosures(complex, getCurrentBusinessDate(complex, useNow()));
  const addButton = (
    <Button
      title="Add a closure"
      icon="plus"
      onPress={() => navigation.navigate('NewClosure', { complexId })}
    />
  );

  if (closures.length === 0) {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        title="No closures planned"
        message="Close some or all pitches for holidays or works, however far ahead."
      >
        {addButton}
      </EmptyState>
    );
  }
  return (
    <>
      <Card>
        {closures.map(closure => (
          <ListRow
            key={closure.id}
            title={formatClosureDates(closure)}
            subtitle={formatClosurePitches(closure, pitches)}
            icon="calendar-remove-outline"
            hasChevron
            onPress={() => navigation.navigate('ClosureDetail', { complexId, closure })}
          />
        ))}
      </Card>
      {addButton}
    </>
  );
}
