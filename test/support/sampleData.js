import times from 'lodash/times';
import { applyPause } from '../../models/session';
import {
  buildAppliance,
  buildCompletedSession,
  buildHousehold,
  buildProgram,
  buildSession,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from './builders';

const APPLIANCES = [
  ['washer', 'Washer'],
  ['dryer', 'Dryer'],
  ['dishwasher', 'Dishwasher'],
  ['oven', 'Oven'],
  ['cooker', 'Cooker'],
  ['airConditioner', 'Bedroom AC'],
].map(([type, name], sortOrder) =>
  buildAppliance({ id: type, type, name, sortOrder }),
);

const PROGRAMS = [
  ['cotton', 'washer', 'Cotton 40°', 110],
  ['quick', 'washer', 'Quick', 30],
  ['cupboardDry', 'dryer', 'Cupboard dry', 70],
  ['ironDry', 'dryer', 'Iron dry', 45],
  ['bedding', 'dryer', 'Bedding', null],
  ['eco', 'dishwasher', 'Eco', 185],
  ['bread', 'oven', 'Bread', 40],
].map(([id, applianceId, name, durationMin]) =>
  buildProgram({ id, applianceId, name, durationMin }),
);

const PROGRAM_CYCLE = [
  'bread',
  'quick',
  'eco',
  'cupboardDry',
  'cotton',
  'eco',
  'ironDry',
  'cotton',
  'eco',
];

const findAppliance = id => APPLIANCES.find(appliance => appliance.id === id);

const getProgramFields = programId => {
  const program = PROGRAMS.find(({ id }) => id === programId);
  return { program, appliance: findAppliance(program.applianceId) };
};

const buildHistory = ({ sessionCount, sessionsPerDay, nowMs }) =>
  times(sessionCount, index => {
    const fields = getProgramFields(
      PROGRAM_CYCLE[index % PROGRAM_CYCLE.length],
    );
    const isCancelled = index % 17 === 5;
    const ageMs = 4 * HOUR_MS + (index * DAY_MS) / sessionsPerDay;
    return buildCompletedSession({
      ...fields,
      id: `history${String(index).padStart(14, '0')}`,
      startedAt: Math.round(nowMs - ageMs),
      status: isCancelled ? 'cancelled' : 'completed',
      elapsedSec: isCancelled ? 180 : fields.program.durationMin * 60,
      note: index % 11 === 1 ? 'Towels' : null,
    });
  });

const buildActiveSessions = nowMs => [
  buildSession({
    id: 'running',
    ...getProgramFields('cotton'),
    startedAt: nowMs - 67 * MINUTE_MS - 42 * SECOND_MS,
  }),
  buildSession({
    id: 'finished',
    ...getProgramFields('eco'),
    startedAt: nowMs - 189 * MINUTE_MS,
  }),
  buildSession({
    id: 'overdue',
    ...getProgramFields('bread'),
    startedAt: nowMs - 65 * MINUTE_MS,
  }),
  applyPause(
    buildSession({
      id: 'paused',
      appliance: findAppliance('cooker'),
      durationMin: 12,
      startedAt: nowMs - 235 * SECOND_MS,
    }),
    nowMs,
  ),
  buildSession({
    id: 'measuring',
    appliance: findAppliance('airConditioner'),
    durationMin: null,
    startedAt: nowMs - 72 * MINUTE_MS - 40 * SECOND_MS,
  }),
];

/** Returns seedStorage data: a household in every card state, with sessionCount history rows. */
export const buildSampleData = ({ sessionCount, sessionsPerDay, nowMs }) => ({
  households: [buildHousehold({ name: 'Maple Street' })],
  appliances: APPLIANCES,
  programs: PROGRAMS,
  sessions: [
    ...buildHistory({ sessionCount, sessionsPerDay, nowMs }),
    ...buildActiveSessions(nowMs),
  ],
});
