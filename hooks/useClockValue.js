import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { getDisplayStatus, getProgress } from '../models/sessionTime';
import { useIsVisible } from './useIsVisible';

// Timers cross their second boundaries at different instants, so one tick a second would skip some.
const TICK_INTERVAL_MS = 250;

const listeners = new Set();
let interval;

const subscribeToTicks = listener => {
  if (listeners.size === 0) {
    interval = setInterval(
      () => listeners.forEach(notify => notify()),
      TICK_INTERVAL_MS,
    );
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(interval);
    }
  };
};

const subscribeToNothing = () => () => {};

/**
 * Returns getValue(nowMs), which must be a primitive. The component re-renders
 * only when that value changes, and never while its screen or the app is hidden.
 */
export const useClockValue = getValue =>
  useSyncExternalStore(
    useIsVisible() ? subscribeToTicks : subscribeToNothing,
    () => getValue(Date.now()),
  );

/** Returns local midnight, for text such as "Today" that changes with the date. */
export const useToday = () =>
  useClockValue(nowMs => startOfDay(nowMs).getTime());

export const useDisplayStatus = session =>
  useClockValue(nowMs => getDisplayStatus(session, nowMs));

/** Returns the elapsed fraction, rounded down to one of stepCount steps; 0 for a Measure session. */
export const useProgress = (session, stepCount) =>
  useClockValue(
    nowMs =>
      Math.floor((getProgress(session, nowMs) ?? 0) * stepCount) / stepCount,
  );
