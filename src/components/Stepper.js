import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

/** The buttons are labelled "Decrease <label>" and "Increase <label>". */
export function Stepper({ label, value, min, max, step = 1, onChange }) {
  return (
    <Row gap="xs">
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="figure" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 40 } });
