import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { useClockValue } from '../../hooks/useClockValue';
import { formatTimer } from '../../i18n/formatTimer';
import { getDisplaySec } from '../../models/sessionTime';
import { TYPOGRAPHY } from '../../theme';
import AppText from '../common/AppText';

// DM Sans has no tabular digits, so each character gets a cell of fixed width, in em.
const getCellWidth = character => (character === ':' ? 0.28 : 0.62);

/** The only component that re-renders every second. It shrinks to fit maxWidth. */
const TimerDigits = ({ session, variant, color, maxWidth }) => {
  const { fontScale } = useLayout();
  const displaySec = useClockValue(nowMs => getDisplaySec(session, nowMs));
  const characters = formatTimer(displaySec).split('');
  const totalWidth = characters.reduce(
    (sum, character) => sum + getCellWidth(character),
    0,
  );
  const fontSize = Math.min(
    TYPOGRAPHY[variant].fontSize * fontScale,
    maxWidth / totalWidth,
  );
  return (
    <View style={styles.row}>
      {characters.map((character, index) => (
        <AppText
          key={index}
          variant={variant}
          color={color}
          isCentered
          allowFontScaling={false}
          // The text box overhangs its cell, so that a wide digit is not clipped.
          style={{
            fontSize,
            lineHeight: fontSize * 1.2,
            width: fontSize,
            marginHorizontal: (fontSize * (getCellWidth(character) - 1)) / 2,
          }}
        >
          {character}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});

export default TimerDigits;
