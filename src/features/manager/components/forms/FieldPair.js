import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from '../../../../components';

/** Puts two fields side by side, or one above the other when the text is too large for that. */
export function FieldPair({ minFieldWidth = 110, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row canWrap style={styles.pair}>
      {children.map((field, index) => (
        <Column key={index} style={[styles.field, { flexBasis: minFieldWidth * fontScale }]}>
          {field}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, field: { flexGrow: 1 } });
