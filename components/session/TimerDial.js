import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { useElementSize } from '../../hooks/useElementSize';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimerTexts } from '../../hooks/useTimerTexts';
import { joinLabels } from '../../i18n/joinLabels';
import AppText from '../common/AppText';
import ApplianceIllustration from '../illustrations/ApplianceIllustration';
import ProgressRing from '../timer/ProgressRing';
import { STATUS_COLORS } from '../timer/statusColors';
import TimerDigits from '../timer/TimerDigits';

const MIN_SIZE = 220;
const MAX_SIZE = 320;
const MIN_ILLUSTRATED_SIZE = 250;

/** The ring with the time in it, as large as the space that the controls leave. */
const TimerDial = ({ appliance, session, maxHeight }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { isLargeText } = useLayout();
  const [area, onLayout] = useElementSize({ width: 300, height: 300 });
  const { status, isFinished, finishAge, finishTime, spokenTime } =
    useTimerTexts(session);
  const size = clamp(
    Math.min(area.width, area.height) - 16,
    MIN_SIZE,
    MAX_SIZE,
  );
  const innerWidth = size * 0.72;
  const { accent, text } = STATUS_COLORS[status];
  const statusText = t(`status.${status}`);

  const getCaption = () => {
    if (isFinished) {
      return t('session.finishedAt', { age: finishAge, time: finishTime });
    }
    return session.plannedSec === null
      ? t('session.measuring')
      : t('session.leftOf', { duration: formatDuration(session.plannedSec) });
  };
  const caption = getCaption();

  return (
    <View style={[styles.area, { maxHeight }]} onLayout={onLayout}>
      <View
        accessible
        role="timer"
        aria-label={joinLabels(statusText, spokenTime ?? caption)}
        style={[styles.dial, { width: size, height: size }]}
      >
        <ProgressRing
          session={session}
          size={size}
          thickness={size * 0.058}
          color={accent}
          isFull={isFinished || session.plannedSec === null}
        />
        {size >= MIN_ILLUSTRATED_SIZE && !isLargeText && (
          <ApplianceIllustration
            type={appliance.type}
            customIcon={appliance.customIcon}
            size={size * 0.28}
            isRunning={status === 'running'}
          />
        )}
        {isFinished ? (
          <AppText
            variant="brand"
            allowFontScaling={false}
            style={{ fontSize: size * 0.125, lineHeight: size * 0.195 }}
          >
            {t('session.finished')}
          </AppText>
        ) : (
          <TimerDigits
            session={session}
            variant="timer"
            color={text}
            maxWidth={innerWidth}
          />
        )}
        <View style={{ maxWidth: innerWidth }}>
          {status !== 'running' && (
            <AppText
              variant="captionStrong"
              color={text}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {statusText}
            </AppText>
          )}
          <AppText color="textSecondary" isCentered maxFontSizeMultiplier={1.2}>
            {caption}
          </AppText>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  area: {
    flex: 1,
    minHeight: MIN_SIZE + 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Absolute, so that its size does not feed back into the measured area.
  dial: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 12,
  },
});

export default TimerDial;
