import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../../components';
import { SPACING } from '../../../../theme';

function ToolbarLink(buttonProps) {
  return <Button variant="link" isCompact style={styles.link} {...buttonProps} />;
}

/** `selectedIds` is null outside selection mode. */
export function DayToolbar({
  selectableIds,
  selectedIds,
  onSelect,
  showsFreeSlots,
  onShowsFreeSlotsChange,
}) {
  if (selectedIds) {
    return (
      <Row isSpread canWrap style={styles.toolbar}>
        <ToolbarLink title="Select all" icon="check-all" onPress={() => onSelect(selectableIds)} />
        <ToolbarLink title="Stop selecting" icon="close" onPress={() => onSelect(null)} />
      </Row>
    );
  }
  return (
    <Row isSpread canWrap style={styles.toolbar}>
      <ToolbarLink
        title={showsFreeSlots ? 'Hide free slots' : 'Show free slots'}
        icon={showsFreeSlots ? 'eye-off-outline' : 'eye-outline'}
        onPress={() => onShowsFreeSlotsChange(!showsFreeSlots)}
      />
      {selectableIds.length > 0 ? (
        <ToolbarLink
          title="Select slots"
          icon="checkbox-multiple-marked-outline"
          onPress={() => onSelect([])}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginVertical: -SPACING.sm },
  link: { paddingHorizontal: 0 },
});
