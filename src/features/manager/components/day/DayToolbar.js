import { StyleSheet } from 'react-native';
import { Button, Row, SegmentedControl } from '../../../../components';

const SEGMENTS = [
  { value: 'bookings', title: 'Bookings' },
  { value: 'free', title: 'Free slots' },
];

function ToolbarLink(buttonProps) {
  return <Button variant="link" isCompact style={styles.link} {...buttonProps} />;
}

/** `selectedIds` is null outside selection mode. */
export function DayToolbar({ segment, onSegmentChange, selectableIds, selectedIds, onSelect }) {
  if (selectedIds) {
    return (
      <Row isSpread canWrap style={styles.selectionToolbar}>
        <ToolbarLink title="Select all" icon="check-all" onPress={() => onSelect(selectableIds)} />
        <ToolbarLink title="Cancel" label="Stop selecting" onPress={() => onSelect(null)} />
      </Row>
    );
  }
  return (
    <Row canWrap>
      <SegmentedControl
        isSubtle
        segments={SEGMENTS}
        value={segment}
        onChange={onSegmentChange}
        style={styles.segments}
      />
      <ToolbarLink
        title="Select"
        label="Select slots"
        isDisabled={selectableIds.length === 0}
        onPress={() => onSelect([])}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // As tall as the segmented control, so that the list does not move when the mode changes.
  selectionToolbar: { paddingVertical: 2 },
  segments: { flexGrow: 1, flexBasis: 210 },
  link: { paddingHorizontal: 0 },
});
