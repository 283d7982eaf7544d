import { useSelector } from 'react-redux';
import { parseDuration, toDurationFields } from '../models/input';
import {
  selectIsOwner,
  selectLastTimer,
  selectPrograms,
} from '../store/selectors';
import { draftChanged } from '../store/uiSlice';
import { useDraft } from './useDraft';

const DEFAULT_COUNTDOWN_MIN = 30;

const getDraftKey = applianceId => `start:${applianceId}`;

/** Returns the action that makes `program` the choice of its appliance's start panel. */
export const chooseProgram = ({ id, applianceId }) =>
  draftChanged({
    key: getDraftKey(applianceId),
    fields: { kind: 'program', programId: id },
  });

const getDefaultKind = (lastTimer, hasProgramChoices) => {
  if (!lastTimer) {
    return hasProgramChoices ? 'program' : 'countdown';
  }
  if (lastTimer.program) {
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
export const useStartDraft = appliance => {
  const applianceId = appliance.id;
  const programs = useSelector(state => selectPrograms(state, applianceId));
  const lastTimer = useSelector(state => selectLastTimer(state, applianceId));
  const canSuggest =
    useSelector(state => selectIsOwner(state, appliance.householdId)) &&
    appliance.type !== 'custom';
  const kind = getDefaultKind(lastTimer, canSuggest || programs.length > 0);
  const [draft, changeDraft, clearDraft] = useDraft(getDraftKey(applianceId), {
    kind,
    programId: lastTimer?.program?.id,
    ...toDurationFields(
      (kind === 'countdown' && lastTimer?.durationMin) || DEFAULT_COUNTDOWN_MIN,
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
    // Stores the defaults too, because another member's start changes them.
    changeDraft: fields => changeDraft({ ...draft, ...fields }),
    clearDraft,
    programs,
    hasSuggestions: canSuggest && (programs.length === 0 || draft.isSuggesting),
    timer: resolveTimer(draft, program),
  };
};
