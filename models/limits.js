export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 40;
export const MIN_DURATION_MIN = 1;
export const MAX_DURATION_MIN = 1440;
export const MIN_DURATION_SEC = MIN_DURATION_MIN * 60;
export const MAX_DURATION_SEC = MAX_DURATION_MIN * 60;
export const OVERDUE_AFTER_SEC = 15 * 60;
export const UNDO_PERIOD_MS = 5000;
