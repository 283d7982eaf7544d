import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useDisplayStatus } from '../../hooks/useClockValue';
import { useStartDraft } from '../../hooks/useStartDraft';
import { openSession } from '../../services/selectionService';
import { startSession } from '../../services/startService';
import AppText from '../common/AppText';
import ChipGroup from '../common/ChipGroup';
import ConfirmDialog from '../common/ConfirmDialog';
import FieldError from '../common/FieldError';
import Panel from '../common/Panel';
import PillButton from '../common/PillButton';
import SectionTitle from '../common/SectionTitle';
import WrapRow from '../common/WrapRow';
import DurationInput from '../timer/DurationInput';
import NoteButton from '../timer/NoteButton';
import NoteDialog from '../timer/NoteDialog';
import ProgramList from './ProgramList';
import StartTimeRow from './StartTimeRow';

const KINDS = ['program', 'countdown', 'measure'];

const StartPanel = ({ appliance, activeSession }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const status = useDisplayStatus(activeSession);
  const { draft, changeDraft, clearDraft, programs, hasSuggestions, timer } =
    useStartDraft(appliance);
  const isBusy = status === 'running' || status === 'paused';
  const error = draft.isSubmitted ? timer.error : undefined;

  const startTimer = confirmedSession => {
    setIsAsking(false);
    const session = dispatch(
      startSession({
        applianceId: appliance.id,
        program: timer.program,
        durationMin: timer.durationMin,
        note: draft.note,
        backdateSec: draft.backdateMin * 60,
        confirmedSession,
      }),
    );
    if (session) {
      Keyboard.dismiss();
      clearDraft();
      dispatch(openSession(session.id));
    }
  };

  const handleStart = () => {
    if (timer.error) {
      changeDraft({ isSubmitted: true });
    } else if (activeSession) {
      setIsAsking(true);
    } else {
      startTimer();
    }
  };

  return (
    <Panel>
      <WrapRow isSpread style={styles.titleRow}>
        <SectionTitle isInPanel>{t('start.title')}</SectionTitle>
        <NoteButton note={draft.note} onPress={() => setIsEditingNote(true)} />
      </WrapRow>
      <ChipGroup
        isTabs
        label={t('start.title')}
        options={KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
        value={draft.kind}
        onChange={kind => changeDraft({ kind, isSubmitted: false })}
      />
      {draft.kind === 'program' && (
        <>
          <ProgramList
            appliance={appliance}
            programs={programs}
            selectedId={timer.program?.id}
            hasSuggestions={hasSuggestions}
            onChange={changeDraft}
          />
          <FieldError error={error} />
        </>
      )}
      {draft.kind === 'countdown' && (
        <DurationInput fields={draft} error={error} onChange={changeDraft} />
      )}
      {draft.kind === 'measure' && (
        <AppText color="textSecondary">{t('start.measureHint')}</AppText>
      )}
      {isBusy ? (
        <AppText variant="caption" color="textSecondary">
          {t('start.busy')}
        </AppText>
      ) : (
        <StartTimeRow
          backdateMin={draft.backdateMin}
          durationMin={timer.durationMin}
          onChange={backdateMin => changeDraft({ backdateMin })}
        />
      )}
      <PillButton
        icon="play"
        label={t('start.button')}
        haptic="start"
        disabled={isBusy}
        onPress={handleStart}
      />
      {isEditingNote && (
        <NoteDialog
          note={draft.note}
          onChange={note => changeDraft({ note })}
          onClose={() => setIsEditingNote(false)}
        />
      )}
      {isAsking && (
        <ConfirmDialog
          title={t('start.replaceTitle')}
          message={t('start.replaceMessage', { name: appliance.name })}
          confirmLabel={t('start.replace')}
          onConfirm={() => startTimer(activeSession)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  // The note button's touch target is taller than the title.
  titleRow: { marginVertical: -10 },
});

export default StartPanel;
