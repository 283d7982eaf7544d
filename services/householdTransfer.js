import { createLocalHousehold } from '../models/household';
import { toLocalSession } from '../models/householdCopy';
import { isActive, isTerminal } from '../models/session';
import {
  buildSaveChange,
  changesReceived,
  sessionsImported,
} from '../store/entitiesSlice';
import {
  selectAppliances,
  selectHousehold,
  selectProgramsById,
} from '../store/selectors';
import { loadAllSessions } from './historyService';

/** Resolves to the household's data (see models/householdCopy), without account or link. */
export const exportHousehold =
  (householdId, onProgress) => async (dispatch, getState) => {
    const state = getState();
    const { name, createdAt } = selectHousehold(state, householdId);
    const appliances = selectAppliances(state, householdId);
    const hasAppliance = ({ applianceId }) =>
      appliances.some(({ id }) => id === applianceId);
    const sessions = await dispatch(loadAllSessions(householdId, onProgress));
    return {
      id: householdId,
      name,
      createdAt,
      appliances,
      programs: Object.values(selectProgramsById(state)).filter(hasAppliance),
      sessions: sessions
        .filter(session => isTerminal(session) || hasAppliance(session))
        .map(toLocalSession),
    };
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
    let writtenCount = 0;
    await archive.writeSessions(id, history, sessionCount => {
      writtenCount += sessionCount;
      onProgress?.(writtenCount / history.length);
    });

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
