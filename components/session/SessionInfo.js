import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  useClockValue,
  useProgress,
  useToday,
} from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { getFinishAt } from '../../models/sessionTime';
import { backdateSession } from '../../services/sessionService';
import { selectSessionReminders } from '../../store/reminderSelectors';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import InlineButton from '../common/InlineButton';
import LinearProgress from '../common/LinearProgress';
import Panel from '../common/Panel';
import WrapRow from '../common/WrapRow';
import DurationDialog from '../timer/DurationDialog';
import NoteButton from '../timer/NoteButton';

const SessionProgress = ({ session }) => {
  const { t } = useTranslation();
  return (
    <LinearProgress
      label={t('session.progress')}
      progress={useProgress(session, 100)}
      color={session.status === 'paused' ? 'textSecondary' : 'primary'}
    />
  );
};

const NextReminder = ({ session }) => {
  const { t } = useTranslation();
  const { formatMoment } = useFormatters();
  const todayMs = useToday();
  const fireTimes = useSelector(
    state =>
      state.device.permissionStatus === 'denied'
        ? []
        : selectSessionReminders(state, session, 0).map(({ fireAt }) => fireAt),
    shallowEqual,
  );
  const nextAt = useClockValue(nowMs => fireTimes.find(at => at > nowMs));
  return (
    <View style={styles.reminder}>
      <Icon
        name={nextAt ? 'notifications-outline' : 'notifications-off-outline'}
        size={15}
        color="textSecondary"
      />
      <AppText variant="caption" color="textSecondary" style={styles.shrink}>
        {nextAt
          ? t('session.nextReminder', { time: formatMoment(nextAt, todayMs) })
          : t('session.noReminders')}
      </AppText>
    </View>
  );
};

/** The start, finish, progress and next reminder of a running or paused session. */
const SessionInfo = ({ session, isStarter, onEditNote }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatMoment } = useFormatters();
  const todayMs = useToday();
  const [isBackdating, setIsBackdating] = useState(false);
  const finishAt = getFinishAt(session);
  const startText = t('session.started', {
    time: formatMoment(session.startedAt, todayMs),
  });
  const isMeasure = session.kind === 'measure';
  const noteButton = isStarter && (
    <NoteButton note={session.note} onPress={onEditNote} />
  );
  return (
    <Panel style={styles.panel}>
      <WrapRow isSpread style={styles.row}>
        {isStarter ? (
          <InlineButton
            hasChevron
            label={startText}
            accessibilityHint={t('backdate.action')}
            onPress={() => setIsBackdating(true)}
          />
        ) : (
          <AppText color="textSecondary">{startText}</AppText>
        )}
        {finishAt !== null && (
          <AppText variant="strong">
            {t('session.ends', { time: formatMoment(finishAt, todayMs) })}
          </AppText>
        )}
        {isMeasure && noteButton}
      </WrapRow>
      {!isMeasure && (
        <>
          <SessionProgress session={session} />
          <WrapRow
            isSpread
            style={[styles.row, finishAt === null && styles.pausedRow]}
          >
            {finishAt !== null && <NextReminder session={session} />}
            {noteButton}
          </WrapRow>
        </>
      )}
      {isBackdating && (
        <DurationDialog
          title={t('backdate.sessionTitle')}
          initialMin={10}
          onSubmit={offsetMin =>
            dispatch(backdateSession(session.id, offsetMin * 60))
          }
          onClose={() => setIsBackdating(false)}
        />
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { paddingVertical: 2, gap: 0 },
  row: { minHeight: 44 },
  // The note button stays where it was beside the reminder.
  pausedRow: { justifyContent: 'flex-end' },
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    flexShrink: 1,
    paddingVertical: 6,
  },
  shrink: { flexShrink: 1 },
});

export default SessionInfo;
