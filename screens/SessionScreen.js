import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Screen from '../components/common/Screen';
import ScrollContent from '../components/common/ScrollContent';
import AdjustmentRow from '../components/session/AdjustmentRow';
import DryerShortcut from '../components/session/DryerShortcut';
import MeasuredResult from '../components/session/MeasuredResult';
import ReminderControls from '../components/session/ReminderControls';
import SessionActions from '../components/session/SessionActions';
import SessionInfo from '../components/session/SessionInfo';
import TimerDial from '../components/session/TimerDial';
import ShareButton from '../components/share/ShareButton';
import ShareStatus from '../components/share/ShareStatus';
import NoteDialog from '../components/timer/NoteDialog';
import { useClockValue } from '../hooks/useClockValue';
import { useElementSize } from '../hooks/useElementSize';
import { useSessionLabels } from '../hooks/useSessionLabels';
import { joinLabels } from '../i18n/joinLabels';
import { isActive } from '../models/session';
import { isAwaitingConfirm } from '../models/sessionTime';
import { setSessionNote } from '../services/sessionService';
import {
  selectAppliance,
  selectIsStarter,
  selectSession,
} from '../store/selectors';
import { SPACING } from '../theme';

const SIDE_BY_SIDE_MIN_WIDTH = 520;

const ActiveSession = ({ session, onBack }) => {
  const dispatch = useDispatch();
  const [isEditingNote, setIsEditingNote] = useState(false);
  const { appliance, timerName, starterLabel } = useSessionLabels(session);
  const isStarter = useSelector(state => selectIsStarter(state, session));
  const isFinished = useClockValue(nowMs => isAwaitingConfirm(session, nowMs));
  const [area, onLayout] = useElementSize({ width: 0, height: 0 });
  const isSideBySide =
    area.width >= SIDE_BY_SIDE_MIN_WIDTH && area.width > area.height * 1.2;
  const isMeasure = session.kind === 'measure';

  return (
    <Screen
      title={appliance.name}
      subtitle={joinLabels(timerName, session.note, starterLabel)}
      onBack={onBack}
      action={<ShareButton session={session} />}
    >
      <ScrollContent
        contentStyle={isSideBySide && styles.sideBySide}
        onLayout={onLayout}
      >
        <TimerDial
          appliance={appliance}
          session={session}
          // Controls that scroll must not push the ring beside them out of view.
          maxHeight={
            isSideBySide ? area.height - 2 * SPACING.gutter : undefined
          }
        />
        <View style={[styles.controls, isSideBySide && styles.sideControls]}>
          <ShareStatus session={session} />
          {!isFinished && !isMeasure && <ReminderControls session={session} />}
          {!isFinished && (
            <SessionInfo
              session={session}
              isStarter={isStarter}
              onEditNote={() => setIsEditingNote(true)}
            />
          )}
          {isFinished && isMeasure && <MeasuredResult session={session} />}
          {isFinished && <DryerShortcut session={session} />}
          {isStarter && !isMeasure && (
            <AdjustmentRow session={session} isFinished={isFinished} />
          )}
          <SessionActions
            session={session}
            isFinished={isFinished}
            isStarter={isStarter}
          />
        </View>
      </ScrollContent>
      {/* Outside SessionInfo, which disappears when the timer finishes. */}
      {isEditingNote && (
        <NoteDialog
          note={session.note}
          onChange={note => dispatch(setSessionNote(session.id, note))}
          onClose={() => setIsEditingNote(false)}
        />
      )}
    </Screen>
  );
};

const SessionScreen = ({ navigation, route }) => {
  const session = useSelector(state => selectSession(state, route.params.id));
  // The route of an ended session is removed after this render, and slides out with its last content.
  const [shownSession, setShownSession] = useState(null);
  if (session && isActive(session) && session !== shownSession) {
    setShownSession(session);
  }
  const appliance = useSelector(state =>
    selectAppliance(state, shownSession?.applianceId),
  );
  return appliance ? (
    <ActiveSession session={shownSession} onBack={navigation.goBack} />
  ) : null;
};

const styles = StyleSheet.create({
  controls: { gap: SPACING.gap },
  sideBySide: { flexDirection: 'row', maxWidth: 900 },
  sideControls: { flex: 1.2, justifyContent: 'center' },
});

export default SessionScreen;
