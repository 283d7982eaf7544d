import { createLocalHousehold } from '../models/household';
import { toLocalSession } from '../models/householdCopy';
import { isActive, isTerminal } from '../models/session';
import {
  buildSaveChange,
  changesReceived,
  sessionsImported,
} from '../store/entitiesSlice';
import {
  selectActiveSession,
  selectAppliances,
  selectHousehold,
  selectProgramsById,
} from '../store/selectors';
import { loadAllSessions } from './historyService';
import { removeObsoleteArchive } from './householdService';

/** Resolves to the household's data (see models/householdCopy), without account or link. */
export const exportHousehold =
  (householdId, onProgress) => async (dispatch, getState) => {
    const state = getState();
    const { name, createdAt } = selectHousehold(state, householdId);
    const appliances = selectAppliances(state, householdId);
    const hasAppliance = ({ applianceId }) =>
      appliances.some(({ id }) => id === applianceId);
    // Leaves out the earlier of two concurrent starts, which no server would cancel in a copy.
    const isExported = session =>
      isTerminal(session) ||
      session.id === selectActiveSession(state, session.applianceId)?.id;
    const sessions = await dispatch(loadAllSessions(householdId, onProgress));
    return {
      id: householdId,
      name,
      createdAt,
      appliances,
      programs: Object.values(selectProgramsById(state)).filter(hasAppliance),
      sessions: sessions.filter(isExported).map(toLocalSession),
    };
  };

const writeHistory = async (archive, householdId, sessions, onProgress) => {
  // A root state that was set aside as corrupt leaves its archives, which must stay.
  const earlierMonths = Object.keys(await archive.readIndex(householdId));
  let writtenCount = 0;
  try {
    await archive.writeSessions(householdId, sessions, sessionCount => {
      writtenCount += sessionCount;
      onProgress?.(writtenCount / sessions.length);
    });
  } catch (error) {
    // On a full disk, the months written so far would keep timers from being saved.
    if (earlierMonths.length === 0) {
      await archive.removeHousehold(householdId);
    }
    throw error;
  }
};

/**
 * Adds household data, whose ids must be unused, as a local household. Its
 * history is written first, so that a kill never leaves a partial household.
 */
export const importHousehold =
  ({ id, name, createdAt, appliances, programs, sessions }, onProgress) =>
  async (dispatch, getState, { archive, saveState }) => {
    const localSessions = sessions.map(toLocalSession);
    const history = localSessions.filter(isTerminal);
    await dispatch(removeObsoleteArchive(id));
    await writeHistory(archive, id, history, onProgress);

    const entities = {
      households: [createLocalHousehold({ id, name, nowMs: createdAt })],
      appliances,
      programs,
      sessions: localSessions.filter(isActive),
    };
    const changes = Object.entries(entities).flatMap(([collection, values]) =>
      values.map(value => buildSaveChange(collection, value)),
    );
    dispatch(changesReceived({ changes }));
    dispatch(sessionsImported(history));
    await saveState();
  };
