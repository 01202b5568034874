import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { DiscardChangesGuard } from '../../../components';

/** A `DiscardChangesGuard` that also shows its tab, which may be hidden when the question is asked. */
export function TabChangesGuard({ hasChanges }) {
  const navigation = useNavigation();
  const { name } = useRoute();
  useEffect(
    () =>
      hasChanges
        ? navigation.addListener('beforeRemove', () => navigation.jumpTo(name))
        : undefined,
    [navigation, name, hasChanges],
  );
  return <DiscardChangesGuard hasChanges={hasChanges} />;
}
