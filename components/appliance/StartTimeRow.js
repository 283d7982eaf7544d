import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClockValue, useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../common/AppText';
import InlineButton from '../common/InlineButton';
import PillButton from '../common/PillButton';
import WrapRow from '../common/WrapRow';
import DurationDialog from '../timer/DurationDialog';

const DEFAULT_BACKDATE_MIN = 10;

/** When the machine was started, and when a timer of durationMin would then end. */
const StartTimeRow = ({ backdateMin, durationMin, onChange }) => {
  const { t } = useTranslation();
  const { formatAge, formatMoment } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const todayMs = useToday();
  const nowMin = useClockValue(nowMs => Math.floor(nowMs / 60000));
  const finishAt = (nowMin - backdateMin + durationMin) * 60000;
  return (
    <WrapRow isSpread style={styles.row}>
      <InlineButton
        hasChevron
        label={t('start.startedAge', { age: formatAge(backdateMin) })}
        onPress={() => setIsEditing(true)}
      />
      {durationMin ? (
        <AppText color="textSecondary">
          {t('session.ends', { time: formatMoment(finishAt, todayMs) })}
        </AppText>
      ) : null}
      {isEditing && (
        <DurationDialog
          title={t('backdate.title')}
          initialMin={backdateMin || DEFAULT_BACKDATE_MIN}
          onSubmit={onChange}
          onClose={() => setIsEditing(false)}
        >
          <PillButton
            variant="text"
            label={t('backdate.justNow')}
            onPress={() => {
              setIsEditing(false);
              onChange(0);
            }}
          />
        </DurationDialog>
      )}
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  row: { marginVertical: -8 },
});

export default StartTimeRow;
