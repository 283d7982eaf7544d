import { STATE_KEY } from '../../store/storedState';
import { buildSampleData } from '../../test/support/sampleData';
import { seedStorage } from '../../test/support/seedStorage';

const buildDemoData = nowMs =>
  buildSampleData({ sessionCount: 80, sessionsPerDay: 2.6, nowMs });

const buildLongTextData = nowMs => {
  const data = buildDemoData(nowMs);
  const [washer, dryer, ...others] = data.appliances;
  const [running, ...otherSessions] = data.sessions.slice(-5);
  return {
    ...data,
    households: [
      {
        ...data.households[0],
        name: 'Grandmother’s cottage by the second lake',
      },
    ],
    appliances: [
      { ...washer, name: 'Washing machine in the laundry room left' },
      { ...dryer, name: 'Washing machine in the laundry room back' },
      ...others,
    ],
    sessions: [
      ...data.sessions.slice(0, -5),
      ...otherSessions,
      {
        ...running,
        startedAt: nowMs - 1000,
        plannedSec: 86400,
        note: 'Towels, bath mats and the blue tablecloth',
      },
    ],
  };
};

/** By the `fixture` query parameter. Each fills an empty storage. */
export const FIXTURES = {
  demo: storage => seedStorage(storage, buildDemoData(Date.now())),
  large: storage =>
    seedStorage(
      storage,
      buildSampleData({
        sessionCount: 50000,
        sessionsPerDay: 13.7,
        nowMs: Date.now(),
      }),
    ),
  longText: storage => seedStorage(storage, buildLongTextData(Date.now())),
  corrupt: storage => storage.setItem(STATE_KEY, '{"entities":'),
};
