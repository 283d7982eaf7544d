import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { RADIUS, SIZES, SPACING } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import InlineButton from './InlineButton';
import WrapRow from './WrapRow';

const TONES = {
  neutral: { fill: 'surfaceRaised', color: 'text' },
  warning: { fill: 'warningSurface', color: 'warningText' },
  danger: { fill: 'dangerSurface', color: 'dangerText' },
};

/** A slim message that stays while its cause does. `action` is { label, onPress }. */
const Banner = ({
  message,
  icon = 'alert-circle-outline',
  tone = 'warning',
  action,
  style,
}) => {
  const colors = useColors();
  const { fill, color } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} size={18} color={color} />
      <WrapRow isSpread style={styles.content}>
        <AppText
          role={tone === 'neutral' ? 'status' : 'alert'}
          aria-live="polite"
          variant="caption"
          color={color}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <InlineButton variant="captionStrong" color={color} {...action} />
        )}
      </WrapRow>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    borderRadius: RADIUS.row,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  content: { flex: 1 },
  message: { flexGrow: 1, flexBasis: 150, paddingVertical: SPACING.tight },
});

export default Banner;
