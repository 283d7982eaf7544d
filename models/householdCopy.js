import memoize from 'lodash/memoize';
import { LOCAL_USER_ID } from './household';

// Household data is { id, name, createdAt, appliances, programs, sessions }.

/** Removes what ties a session to an account or a public link. */
export const toLocalSession = session => ({
  ...session,
  startedBy: LOCAL_USER_ID,
  shareId: null,
});

/** Returns household data in which every id is replaced and every reference still holds. */
export const copyWithNewIds = (data, createId) => {
  const mapId = memoize(id => (id === null ? null : createId()));
  const householdId = createId();
  return {
    ...data,
    id: householdId,
    appliances: data.appliances.map(appliance => ({
      ...appliance,
      id: mapId(appliance.id),
      householdId,
    })),
    programs: data.programs.map(program => ({
      ...program,
      id: mapId(program.id),
      householdId,
      applianceId: mapId(program.applianceId),
    })),
    sessions: data.sessions.map(session => ({
      ...session,
      id: createId(),
      householdId,
      applianceId: mapId(session.applianceId),
      programId: mapId(session.programId),
    })),
  };
};
