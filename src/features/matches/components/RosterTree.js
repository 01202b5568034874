import { useWindowDimensions, View } from 'react-native';
import { createStylesHook, SIZES } from '../../../theme';
import { getRosterTree } from '../getRosterTree';
import { RosterRow } from './RosterRow';

const INDENT_WIDTH = 36;
const LINE_WIDTH = 2;
// A row needs about this much width at the default text size.
const MIN_ROW_WIDTH = 270;

/** The joined players, each under whoever brought them. Indentation stops when rows get narrow. */
export function RosterTree({ match, onPlayerPress }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const maxDepth = Math.max(1, Math.floor((width - MIN_ROW_WIDTH * fontScale) / INDENT_WIDTH));

  return getRosterTree(match).map(({ userId, inviterId, depth, continuingDepths }) => (
    <View key={userId} style={styles.row}>
      {Array.from({ length: Math.min(depth, maxDepth) }, (_, index) => (
        <View key={index} style={styles.indent}>
          {continuingDepths.includes(index + 1) ? <View style={styles.line} /> : null}
          {index + 1 === Math.min(depth, maxDepth) ? <View style={styles.connector} /> : null}
        </View>
      ))}
      <RosterRow
        userId={userId}
        inviterId={inviterId}
        inviterPrefix="Brought by"
        badge={userId === match.organiserId ? { text: 'Organiser' } : null}
        onPress={onPlayerPress}
        style={styles.player}
      />
    </View>
  ));
}

const useStyles = createStylesHook(({ colors }) => {
  const line = {
    position: 'absolute',
    top: 0,
    left: (SIZES.avatar - LINE_WIDTH) / 2,
    borderLeftWidth: LINE_WIDTH,
    borderColor: colors.controlBorder,
  };
  return {
    row: { flexDirection: 'row' },
    player: { flex: 1 },
    indent: { width: INDENT_WIDTH, opacity: 0.35 },
    line: { ...line, bottom: 0 },
    connector: {
      ...line,
      right: 3,
      height: '50%',
      borderBottomWidth: LINE_WIDTH,
      borderBottomLeftRadius: 10,
    },
  };
});
