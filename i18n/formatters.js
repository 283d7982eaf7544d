import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import once from 'lodash/once';
import upperFirst from 'lodash/upperFirst';

const RELATIVE_DAYS = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
const MINUTES_PER_DAY = 1440;

const splitDuration = durationSec => {
  const totalMin = Math.round(durationSec / 60);
  return { hours: Math.floor(totalMin / 60), minutes: totalMin % 60 };
};

const getRelativeDay = (timeMs, nowMs) =>
  RELATIVE_DAYS[differenceInCalendarDays(timeMs, nowMs)];

/** Returns the formatters for one language, regional locale and clock style. */
export const createFormatters = ({ t, locale, uses24HourClock }) => {
  // Constructing an Intl formatter is slow on Hermes, so each waits for its first use.
  const defineDateFormat = options =>
    once(() => new Intl.DateTimeFormat(locale, options));
  const getWeekdayFormat = defineDateFormat({ weekday: 'long' });
  const getDayFormat = defineDateFormat({ day: 'numeric', month: 'long' });
  const getDateFormat = defineDateFormat({
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  const getNumberFormat = once(
    () => new Intl.NumberFormat(locale, { maximumFractionDigits: 1 }),
  );

  const formatNumber = value => getNumberFormat().format(value);

  /** "45 s", "45 min", "2 h" or "1 h 10 min". */
  const formatDuration = durationSec => {
    if (Math.round(durationSec) < 60) {
      return t('time.secondsShort', { seconds: Math.round(durationSec) });
    }
    const { hours, minutes } = splitDuration(durationSec);
    if (hours === 0) {
      return t('time.minutesShort', { minutes });
    }
    return minutes === 0
      ? t('time.hoursShort', { hours })
      : t('time.hoursMinutesShort', { hours, minutes });
  };

  /** "1 hour 10 minutes", for screen readers and voice. */
  const formatSpokenDuration = durationSec => {
    const { hours, minutes } = splitDuration(durationSec);
    const hoursText = t('time.hours', { count: hours });
    const minutesText = t('time.minutes', { count: minutes });
    if (hours === 0) {
      return minutesText;
    }
    return minutes === 0
      ? hoursText
      : t('time.hoursAndMinutes', { hours: hoursText, minutes: minutesText });
  };

  /** "just now", "4 min ago" or "2 days ago". */
  const formatAge = ageMin => {
    if (ageMin < 1) {
      return t('time.justNow');
    }
    return ageMin < MINUTES_PER_DAY
      ? t('time.ago', { duration: formatDuration(ageMin * 60) })
      : t('time.daysAgo', { count: Math.floor(ageMin / MINUTES_PER_DAY) });
  };

  /** "15:56" or "3:56 PM": the system setting decides, not the language. */
  const formatClockTime = timeMs => {
    if (uses24HourClock) {
      return lightFormat(timeMs, 'HH:mm');
    }
    const time = lightFormat(timeMs, 'h:mm');
    return new Date(timeMs).getHours() < 12
      ? t('time.am', { time })
      : t('time.pm', { time });
  };

  /** "Today", "Thursday", "March 4" or "March 4, 2026". */
  const formatDay = (timeMs, nowMs) => {
    const relativeDay = getRelativeDay(timeMs, nowMs);
    if (relativeDay) {
      return t(`time.day.${relativeDay}`);
    }
    const dayCount = differenceInCalendarDays(nowMs, timeMs);
    if (dayCount > 0 && dayCount < 7) {
      return upperFirst(getWeekdayFormat().format(timeMs));
    }
    const getFormat = isSameYear(timeMs, nowMs) ? getDayFormat : getDateFormat;
    return getFormat().format(timeMs);
  };

  /** "Yesterday 19:20". */
  const formatDayAndTime = (timeMs, nowMs) =>
    t('time.dayAndTime', {
      day: formatDay(timeMs, nowMs),
      time: formatClockTime(timeMs),
    });

  /** The clock time, with the day unless it is today: "15:40" or "tomorrow 01:00". */
  const formatMoment = (timeMs, nowMs) => {
    const relativeDay = getRelativeDay(timeMs, nowMs);
    if (!relativeDay) {
      return formatDayAndTime(timeMs, nowMs);
    }
    const time = formatClockTime(timeMs);
    return relativeDay === 'today'
      ? time
      : t(`time.moment.${relativeDay}`, { time });
  };

  return {
    formatAge,
    formatClockTime,
    formatDay,
    formatDayAndTime,
    formatDuration,
    formatMoment,
    formatNumber,
    formatSpokenDuration,
  };
};
