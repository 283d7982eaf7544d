import { getRoundedDurationMin } from '../models/session';

/** Returns the ProgramEditor params that save the duration of a Measure session. */
export const getMeasuredProgramParams = session => ({
  applianceId: session.applianceId,
  programId: session.programId,
  measuredMin: getRoundedDurationMin(session),
});
