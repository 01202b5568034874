import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionSheet, CheckMark, Icon, Row, Text, Touchable } from '../../../components';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { SPACING } from '../../../theme';
import { useManagedComplexes } from '../hooks/useManagedComplexes';
import { CloseConsoleButton } from './CloseConsoleButton';

function ComplexSwitcher({ currentId, onClose }) {
  const stack = useNavigation().getParent();
  const { data: complexes } = useManagedComplexes();

  // Replacing the route, rather than its params, lets each tab ask about its unsaved edits first.
  function openConsole(complexId, ...pushedRoutes) {
    stack.reset({ routes: [{ name: 'Console', params: { complexId } }, ...pushedRoutes] });
  }

  const complexActions = complexes.map(({ id, name, city, isListed }) => ({
    key: id,
    title: name,
    subtitle: isListed ? city : `${city} · Hidden from players`,
    icon: 'domain',
    trailing: <CheckMark isChecked={id === currentId} />,
    onPress: () => id !== currentId && openConsole(id),
  }));
  const addAction = {
    title: 'Add a complex',
    icon: 'plus',
    onPress: () => openConsole(currentId, { name: 'NewComplex' }),
  };
  return (
    <ActionSheet
      title="Your complexes"
      actions={[...complexActions, addAction]}
      onClose={onClose}
    />
  );
}

/** The header of each console tab. `action` is an optional `IconButton`. */
export function ConsoleHeader({ complex, action }) {
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const isNarrow = useIsNarrow();
  return (
    <Row gap="sm" style={styles.header}>
      <Touchable
        label={`${complex.name}, switch complex`}
        onPress={() => setIsSwitcherOpen(true)}
        style={styles.switcher}
      >
        <Row gap="xs">
          <Text
            variant={isNarrow ? 'heading' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            {complex.name}
          </Text>
          <Icon name="chevron-down" size={24} />
        </Row>
        <Text color="textMuted" maxFontSizeMultiplier={1.4}>
          Manager console
        </Text>
      </Touchable>
      {action}
      <CloseConsoleButton />
      {isSwitcherOpen ? (
        <ComplexSwitcher currentId={complex.id} onClose={() => setIsSwitcherOpen(false)} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  switcher: { flex: 1 },
  name: { flexShrink: 1 },
});
