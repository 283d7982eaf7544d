import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionLabels } from '../../hooks/useSessionLabels';
import { hasMeasuredDuration } from '../../models/program';
import { getMeasuredProgramParams } from '../../navigation/routeParams';
import { deleteSession } from '../../services/sessionService';
import { selectCanDeleteSession, selectIsOwner } from '../../store/selectors';
import Dialog from '../common/Dialog';
import PillButton from '../common/PillButton';
import ShareStatus from '../share/ShareStatus';
import SessionRow from './SessionRow';

/** A history row with what can be done to it. */
const SessionDialog = ({ session, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { formatClockTime, formatDayAndTime } = useFormatters();
  const todayMs = useToday();
  const { appliance, applianceName } = useSessionLabels(session);
  const isOwner = useSelector(state =>
    selectIsOwner(state, session.householdId),
  );
  const canDelete = useSelector(state =>
    selectCanDeleteSession(state, session),
  );
  const startText = formatDayAndTime(session.startedAt, todayMs);

  return (
    <Dialog
      title={applianceName}
      actions={[
        { label: t('common.close'), variant: 'secondary', onPress: onClose },
      ]}
      onClose={onClose}
    >
      <SessionRow
        fill="background"
        session={session}
        timeText={`${startText} – ${formatClockTime(session.endedAt)}`}
      />
      <ShareStatus session={session} />
      {appliance && isOwner && hasMeasuredDuration(session) && (
        <PillButton
          label={t('history.saveAsProgram')}
          onPress={() => {
            onClose();
            navigation.navigate(
              'ProgramEditor',
              getMeasuredProgramParams(session),
            );
          }}
        />
      )}
      {canDelete && (
        <PillButton
          ignoresDoubleTap
          variant="dangerText"
          icon="trash-outline"
          label={t('history.delete')}
          onPress={() => {
            onClose();
            dispatch(deleteSession(session));
          }}
        />
      )}
    </Dialog>
  );
};

export default SessionDialog;
