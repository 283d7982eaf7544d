import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';

/** A row that wraps when long words or large text need the room. isSpread pushes its ends apart. */
const WrapRow = ({ isSpread, style, ...props }) => (
  <View
    style={[styles.row, isSpread ? styles.spread : styles.packed, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.tight },
  packed: { rowGap: SPACING.tight },
  spread: {
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
});

export default WrapRow;
