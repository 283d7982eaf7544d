import { useTranslation } from 'react-i18next';
import { joinLabels } from '../../i18n/joinLabels';
import AppText from '../common/AppText';
import { STATUS_COLORS } from './statusColors';
import TimerDigits from './TimerDigits';

/** Two lines on an active session: its time and status. `texts` come from useTimerTexts. */
const TimerSummary = ({ session, texts, maxWidth }) => {
  const { t } = useTranslation();
  const statusText = t(`status.${texts.status}`);
  const color = STATUS_COLORS[texts.status].text;
  return (
    <>
      {texts.isFinished ? (
        <AppText variant="captionStrong" color={color}>
          {statusText}
        </AppText>
      ) : (
        <TimerDigits
          session={session}
          variant="figure"
          color={color}
          maxWidth={maxWidth}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {texts.isFinished ? texts.detail : joinLabels(statusText, texts.detail)}
      </AppText>
    </>
  );
};

export default TimerSummary;
