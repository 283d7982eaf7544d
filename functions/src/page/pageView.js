import { formatTimer } from '../../../i18n/formatTimer';
import {
  getDisplaySec,
  getFinishAt,
  getProgress,
  resolveSession,
} from '../../../models/sessionTime';

// Runs on the server for the first paint and in the browser on every tick.

/** Marks where the browser inserts a time into a sentence that the server translated. */
export const TIME_PLACEHOLDER = '%TIME%';

/** The interval of the browser's data reloads. */
export const RELOAD_INTERVAL_SEC = 300;

/** Returns a function that inserts a time into a sentence, with the weekday unless it is today. */
export const createTimeInserter = (locale, zoneOptions) => {
  const createFormat = options =>
    new Intl.DateTimeFormat(locale, { ...options, ...zoneOptions });
  const timeOptions = { hour: 'numeric', minute: '2-digit' };
  const dateFormat = createFormat({});
  const timeFormat = createFormat(timeOptions);
  const weekdayFormat = createFormat({ ...timeOptions, weekday: 'short' });

  return (sentence, timeMs, nowMs) => {
    const isToday = dateFormat.format(timeMs) === dateFormat.format(nowMs);
    const time = (isToday ? timeFormat : weekdayFormat).format(timeMs);
    return sentence.replace(TIME_PLACEHOLDER, time);
  };
};

/** Returns the status, the ring's filled fraction, and the text of each element by id. */
export const buildPageView = ({ content, texts }, nowMs, insertTime) => {
  const session = resolveSession(content, nowMs);
  const { status } = session;
  const hasEnded = session.endedAt !== null;
  const finishAt = getFinishAt(session);
  const finishText = finishAt === null ? '' : texts.finish[status];
  return {
    status,
    progress: hasEnded ? 1 : (getProgress(session, nowMs) ?? 0),
    textsById: {
      appliance: content.applianceName,
      program: content.programName ?? '',
      status: texts.status[status],
      timer: hasEnded
        ? texts.headline[status]
        : formatTimer(getDisplaySec(session, nowMs)),
      caption: hasEnded ? '' : texts.caption,
      finish: finishText && insertTime(finishText, finishAt, nowMs),
    },
  };
};
