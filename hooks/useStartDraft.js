import { useSelector } from 'react-redux';
import { parseDuration, toDurationFields } from '../models/input';
import { selectLastTimer, selectPrograms } from '../store/selectors';
import { useDraft } from './useDraft';

const DEFAULT_COUNTDOWN_MIN = 30;

const getDefaultKind = lastTimer => {
  if (!lastTimer || lastTimer.program) {
    return 'program';
  }
  return lastTimer.durationMin === null ? 'measure' : 'countdown';
};

/** Returns { program, durationMin } for startSession, or { error } with a translation key. */
const resolveTimer = (draft, program) => {
  if (draft.kind === 'program') {
    return program
      ? { program, durationMin: program.durationMin }
      : { error: 'start.chooseProgram' };
  }
  if (draft.kind === 'countdown') {
    const { value, error } = parseDuration(draft);
    return { durationMin: value, error };
  }
  return { durationMin: null };
};

/** The start panel's unsaved choices, which default to the appliance's last timer. */
export const useStartDraft = applianceId => {
  const programs = useSelector(state => selectPrograms(state, applianceId));
  const lastTimer = useSelector(state => selectLastTimer(state, applianceId));
  const kind = getDefaultKind(lastTimer);
  const [draft, changeDraft, clearDraft] = useDraft(`start:${applianceId}`, {
    kind,
    programId: lastTimer?.program?.id,
    ...toDurationFields(
      kind === 'countdown' ? lastTimer.durationMin : DEFAULT_COUNTDOWN_MIN,
    ),
    backdateMin: 0,
    note: null,
    isSuggesting: false,
    isSubmitted: false,
  });
  const program =
    programs.find(({ id }) => id === draft.programId) ?? programs[0];
  return {
    draft,
    changeDraft,
    clearDraft,
    programs,
    timer: resolveTimer(draft, program),
  };
};
