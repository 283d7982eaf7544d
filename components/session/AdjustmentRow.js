import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ADJUSTMENT_STEP_MIN, MAX_DURATION_SEC } from '../../models/limits';
import { getElapsedSec, getRemainingSec } from '../../models/sessionTime';
import { adjustSessionDuration } from '../../services/sessionService';
import Chip from '../common/Chip';
import WrapRow from '../common/WrapRow';
import DurationDialog from '../timer/DurationDialog';

const getDialogLimits = (session, nowMs) => {
  const remainingMin = Math.ceil(getRemainingSec(session, nowMs) / 60);
  const maxMin = Math.floor(
    (MAX_DURATION_SEC - getElapsedSec(session, nowMs)) / 60,
  );
  return {
    initialMin: Math.min(remainingMin || ADJUSTMENT_STEP_MIN, maxMin),
    maxMin,
  };
};

const AdjustmentRow = ({ session, isFinished }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [dialogLimits, setDialogLimits] = useState(null);
  const adjustDuration = change =>
    dispatch(adjustSessionDuration(session.id, change));
  const stepsMin = isFinished
    ? [ADJUSTMENT_STEP_MIN, 2 * ADJUSTMENT_STEP_MIN]
    : [-ADJUSTMENT_STEP_MIN, ADJUSTMENT_STEP_MIN];

  return (
    <WrapRow>
      {stepsMin.map(stepMin => (
        <Chip
          key={stepMin}
          label={
            stepMin > 0
              ? t('session.addMinutes', { minutes: stepMin })
              : t('session.subtractMinutes', { minutes: -stepMin })
          }
          // The first chip turns from +5 into −5 when the timer runs again.
          ignoresDoubleTap={isFinished}
          disabled={stepMin > 0 && session.plannedSec === MAX_DURATION_SEC}
          onPress={() => adjustDuration({ deltaSec: stepMin * 60 })}
        />
      ))}
      <Chip
        label={t('session.setTimeLeft')}
        onPress={() => setDialogLimits(getDialogLimits(session, Date.now()))}
      />
      {dialogLimits && (
        <DurationDialog
          title={t('session.setTimeLeft')}
          {...dialogLimits}
          onSubmit={remainingMin =>
            adjustDuration({ remainingSec: remainingMin * 60 })
          }
          onClose={() => setDialogLimits(null)}
        />
      )}
    </WrapRow>
  );
};

export default AdjustmentRow;
