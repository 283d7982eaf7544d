const padTwoDigits = value => String(value).padStart(2, '0');

/** Formats whole seconds as "8:05" or "1:12:40". */
export const formatTimer = totalSec => {
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor((totalSec % 3600) / 60);
  const seconds = padTwoDigits(totalSec % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
};
