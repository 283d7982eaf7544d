import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { useColors } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** Small enough to leave a form's fields above the keyboard. */
const FormIntro = ({ icon, message }) => {
  const colors = useColors();
  const { isShort } = useLayout();
  return (
    <View style={styles.intro}>
      {!isShort && (
        <View
          style={[styles.circle, { backgroundColor: colors.runningSurface }]}
        >
          <Icon name={icon} size={34} color="primary" />
        </View>
      )}
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  intro: {
    alignItems: 'center',
    paddingVertical: SPACING.tight,
    gap: SPACING.gap,
  },
  circle: {
    width: 72,
    height: 72,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { width: '100%', maxWidth: 340 },
});

export default FormIntro;
