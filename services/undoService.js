import { UNDO_PERIOD_MS } from '../models/limits';
import { createTombstone } from '../models/session';
import { buildSaveChange, changesCommitted } from '../store/entitiesSlice';
import { snackbarDismissed } from '../store/noticesSlice';

const buildSessionChange = session => buildSaveChange('sessions', session);

/**
 * Commits `updates`, each { before, after }, in one action; `before` is absent
 * for a new session. With undoMessage, { messageKey, values }, it offers Undo.
 */
export const commitSessionUpdates = (updates, undoMessage) => dispatch => {
  const undo = {
    sessions: updates.map(
      ({ before, after }) => before ?? createTombstone(after),
    ),
    expiresAt: Date.now() + UNDO_PERIOD_MS,
  };
  dispatch(
    changesCommitted({
      changes: updates.map(({ after }) => buildSessionChange(after)),
      undoNotice: undoMessage && { ...undoMessage, undo },
    }),
  );
};

export const undoLastAction = () => (dispatch, getState) => {
  const undo = getState().notices.snackbar?.undo;
  dispatch(snackbarDismissed());
  if (undo && Date.now() <= undo.expiresAt) {
    dispatch(
      changesCommitted({ changes: undo.sessions.map(buildSessionChange) }),
    );
  }
};
