import { formatTimer } from '../../i18n/formatTimer';
import { createFormatters } from '../../i18n/formatters';
import { findLocale, LANGUAGE_CODES } from '../../i18n/languages';
import { DAY_MS, HOUR_MS, MINUTE_MS, START_MS } from '../support/builders';

// Hermes has no Intl.PluralRules, so i18n/index.js is loaded after its removal.
delete Intl.PluralRules;
const { createI18n, loadLanguage } = require('../../i18n');

const loadFormatters = async ({
  language = 'en',
  locale = language,
  uses24HourClock = true,
} = {}) =>
  createFormatters({
    t: await loadLanguage(createI18n(), language),
    locale,
    uses24HourClock,
  });

const parseLocalTime = text => new Date(text).getTime();

test.each([
  [0, '0:00'],
  [1, '0:01'],
  [600, '10:00'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [86399, '23:59:59'],
])('formatTimer shows %i s as %s', (totalSec, expected) => {
  expect(formatTimer(totalSec)).toBe(expected);
});

describe('durations', () => {
  test.each([
    [45, '45 s'],
    [59.6, '1 min'],
    [2700, '45 min'],
    [4200, '1 h 10 min'],
    [7199, '2 h'],
  ])('%d s is %s', async (durationSec, expected) => {
    const { formatDuration } = await loadFormatters();

    expect(formatDuration(durationSec)).toBe(expected);
  });

  test.each([
    ['de', '1 h 10 min'],
    ['hi', '1 घं. 10 मि.'],
    ['ja', '1時間10分'],
  ])('use the units of %s', async (language, expected) => {
    const { formatDuration } = await loadFormatters({ language });

    expect(formatDuration(4200)).toBe(expected);
  });

  test.each([
    ['en', 1, '1 minute'],
    ['en', 120, '2 hours'],
    ['en', 70, '1 hour 10 minutes'],
    ['pl', 1, '1 minuta'],
    ['pl', 2, '2 minuty'],
    ['pl', 5, '5 minut'],
    ['pl', 12, '12 minut'],
    ['pl', 22, '22 minuty'],
    ['ro', 1, '1 minut'],
    ['ro', 19, '19 minute'],
    ['ro', 20, '20 de minute'],
  ])(
    'without a built-in Intl.PluralRules, %s speaks %i min as %s',
    async (language, durationMin, expected) => {
      const { formatSpokenDuration } = await loadFormatters({ language });

      expect(formatSpokenDuration(durationMin * 60)).toBe(expected);
    },
  );

  test.each([
    [0, 'just now'],
    [4, '4 min ago'],
    [1439, '23 h 59 min ago'],
    [1440, '1 day ago'],
    [4000, '2 days ago'],
  ])('an age of %i min is %s', async (ageMin, expected) => {
    const { formatAge } = await loadFormatters();

    expect(formatAge(ageMin)).toBe(expected);
  });
});

describe('clock times', () => {
  const timeMs = parseLocalTime('2027-01-12T15:56');

  test.each(LANGUAGE_CODES)(
    'follow the 24-hour setting in %s',
    async language => {
      const { formatClockTime } = await loadFormatters({ language });

      expect(formatClockTime(timeMs)).toBe('15:56');
    },
  );

  test.each(LANGUAGE_CODES)(
    'follow the 12-hour setting in %s',
    async language => {
      const { formatClockTime } = await loadFormatters({
        language,
        uses24HourClock: false,
      });

      expect(formatClockTime(timeMs)).toBe(
        language === 'ja' ? '午後3:56' : '3:56 PM',
      );
    },
  );

  test.each([
    ['00:05', '12:05 AM'],
    ['12:05', '12:05 PM'],
  ])('show %s as %s on a 12-hour clock', async (time, expected) => {
    const { formatClockTime } = await loadFormatters({
      uses24HourClock: false,
    });

    expect(formatClockTime(parseLocalTime(`2027-01-12T${time}`))).toBe(
      expected,
    );
  });

  test.each([
    [100 * MINUTE_MS, '15:40'],
    [11 * HOUR_MS, 'tomorrow 01:00'],
    [-DAY_MS, 'yesterday 14:00'],
    [-5 * DAY_MS, 'Thursday 14:00'],
  ])(
    'name the day unless it is today: %i ms from now is %s',
    async (offsetMs, expected) => {
      const { formatMoment } = await loadFormatters();

      expect(formatMoment(START_MS + offsetMs, START_MS)).toBe(expected);
    },
  );
});

describe('dates', () => {
  test.each([
    ['en-US', '2027-01-12', 'Today'],
    ['en-US', '2027-01-11', 'Yesterday'],
    ['en-US', '2027-01-06', 'Wednesday'],
    ['en-US', '2027-01-05', 'January 5'],
    ['en-GB', '2027-01-05', '5 January'],
    ['en-US', '2026-03-04', 'March 4, 2026'],
    ['de-DE', '2027-01-05', '5. Januar'],
    ['de-AT', '2027-01-05', '5. Jänner'],
    ['es-MX', '2027-01-06', 'Miércoles'],
    ['pl-PL', '2027-01-05', '5 stycznia'],
    ['hi-IN', '2027-01-05', '5 जनवरी'],
    ['ja-JP', '2026-03-04', '2026年3月4日'],
  ])('in %s, %s is %s', async (locale, date, expected) => {
    const { formatDay } = await loadFormatters({
      language: locale.slice(0, 2),
      locale,
    });

    expect(formatDay(parseLocalTime(`${date}T09:00`), START_MS)).toBe(expected);
  });

  test('keep Latin digits on a device set to ar-EG', async () => {
    const { formatDay } = await loadFormatters({
      locale: findLocale('en', ['ar-EG']),
    });

    expect(formatDay(parseLocalTime('2026-03-04T09:00'), START_MS)).toBe(
      'March 4, 2026',
    );
  });
});

test.each([
  ['en', '12.3'],
  ['de', '12,3'],
])(
  'a number has one decimal and the separator of %s',
  async (language, expected) => {
    const { formatNumber } = await loadFormatters({ language });

    expect(formatNumber(12.34)).toBe(expected);
  },
);
