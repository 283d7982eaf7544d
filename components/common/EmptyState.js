import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { useColors } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../theme';
import ApplianceIllustration from '../illustrations/ApplianceIllustration';
import AppText from './AppText';
import Icon from './Icon';
import PillButton from './PillButton';

/** A picture, one sentence and the next action, which is PillButton props. */
const EmptyState = ({
  applianceType = 'washer',
  badgeIcon,
  title,
  message,
  action,
  children,
}) => {
  const colors = useColors();
  const { isShort } = useLayout();
  const size = isShort ? 104 : 184;
  const badgeSize = isShort ? 32 : 48;
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: colors.runningSurface },
        ]}
      >
        <ApplianceIllustration type={applianceType} size={size * 0.66} />
        {badgeIcon && (
          <View
            style={[
              styles.circle,
              styles.badge,
              {
                width: badgeSize,
                height: badgeSize,
                backgroundColor: colors.primary,
              },
            ]}
          >
            <Icon name={badgeIcon} size={badgeSize / 2} color="onPrimary" />
          </View>
        )}
      </View>
      {title && (
        <AppText role="heading" aria-level={1} variant="title" isCentered>
          {title}
        </AppText>
      )}
      <AppText variant="lead" color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && <PillButton style={styles.action} {...action} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.gutter,
    gap: SPACING.gap,
  },
  circle: {
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.tight,
  },
  badge: { position: 'absolute', right: 0, bottom: 0 },
  action: { alignSelf: 'stretch', marginTop: SPACING.tight },
});

export default EmptyState;
