import { getDurationSec, isAutoStopped } from './sessionTime';

const MIN_DEVIATION_SEC = 120;

/** Typical programs by appliance type. Each key names a translation under `suggestedPrograms`. */
export const SUGGESTED_PROGRAMS = {
  washer: [
    { key: 'cotton', durationMin: 110 },
    { key: 'quickWash', durationMin: 30 },
    { key: 'synthetics', durationMin: 75 },
    { key: 'wool', durationMin: 40 },
  ],
  dryer: [
    { key: 'cupboardDry', durationMin: 70 },
    { key: 'ironDry', durationMin: 45 },
    { key: 'extraDry', durationMin: 100 },
  ],
  dishwasher: [
    { key: 'eco', durationMin: 185 },
    { key: 'intensive', durationMin: 130 },
    { key: 'quickDishes', durationMin: 35 },
  ],
  oven: [
    { key: 'preheat', durationMin: 10 },
    { key: 'pizza', durationMin: 12 },
    { key: 'bread', durationMin: 40 },
    { key: 'roast', durationMin: 90 },
  ],
  cooker: [
    { key: 'eggs', durationMin: 7 },
    { key: 'pasta', durationMin: 10 },
    { key: 'rice', durationMin: 18 },
  ],
  airConditioner: [
    { key: 'quickCool', durationMin: 30 },
    { key: 'dehumidify', durationMin: 120 },
    { key: 'sleep', durationMin: 480 },
  ],
  custom: [],
};

export const hasMeasuredDuration = session =>
  session.status === 'completed' &&
  session.kind === 'measure' &&
  !isAutoStopped(session);

/** True when a completed session ran MIN_DEVIATION_SEC or more off program.durationMin. */
export const hasDeviatedFromProgram = (session, program) =>
  session.status === 'completed' &&
  session.kind === 'program' &&
  Boolean(program?.durationMin) &&
  Math.abs(getDurationSec(session) - program.durationMin * 60) >=
    MIN_DEVIATION_SEC;
