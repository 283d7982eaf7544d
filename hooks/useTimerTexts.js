import { useTranslation } from 'react-i18next';
import {
  getDisplaySec,
  getFinishAt,
  resolveSession,
} from '../models/sessionTime';
import { useClockValue, useDisplayStatus, useToday } from './useClockValue';
import { useFormatters } from './useFormatters';

/** Whole minutes: remaining, elapsed, or since the finish. */
const getMinuteCount = (session, nowMs) => {
  const { endedAt, plannedSec } = resolveSession(session, nowMs);
  if (endedAt !== null) {
    return Math.floor((nowMs - endedAt) / 60000);
  }
  const round = plannedSec === null ? Math.floor : Math.ceil;
  return round(getDisplaySec(session, nowMs) / 60);
};

/**
 * Returns the status of `session` and the texts that describe its time. They
 * change at most once a minute, so a screen reader is not interrupted every second.
 */
export const useTimerTexts = session => {
  const { t } = useTranslation();
  const { formatAge, formatMoment, formatSpokenDuration } = useFormatters();
  const todayMs = useToday();
  const status = useDisplayStatus(session);
  const minuteCount = useClockValue(nowMs => getMinuteCount(session, nowMs));
  const isFinished = !['running', 'paused'].includes(status);
  const finishAt = getFinishAt(resolveSession(session, Date.now()));
  const spokenKey =
    session.plannedSec === null ? 'card.spokenElapsed' : 'card.spokenRemaining';
  const finishTime = finishAt === null ? null : formatMoment(finishAt, todayMs);
  const finishAge = isFinished ? formatAge(minuteCount) : null;

  const getDetail = () => {
    if (isFinished) {
      return t('card.finished', { age: finishAge });
    }
    if (status === 'paused') {
      return null;
    }
    return finishTime
      ? t('card.ends', { time: finishTime })
      : t('session.measuring');
  };

  return {
    status,
    isFinished,
    finishTime,
    finishAge,
    detail: getDetail(),
    spokenTime: isFinished
      ? null
      : t(spokenKey, { duration: formatSpokenDuration(minuteCount * 60) }),
  };
};
