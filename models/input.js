import {
  MAX_DURATION_MIN,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_DURATION_MIN,
} from './limits';

// Each parser returns { value } or { error }; error is a translation key.

// Arabic-Indic, Persian and Devanagari zeros. NFKC converts full-width digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966];

const toLatinDigit = character => {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
};

export const normalizeDigits = text =>
  Array.from(text.normalize('NFKC'), toLatinDigit).join('');

const normalizeWhitespace = text => text.replace(/\s+/g, ' ').trim();

const countCodePoints = text => Array.from(text).length;

export const parseName = text => {
  const value = normalizeWhitespace(text);
  if (value === '') {
    return { error: 'errors.nameRequired' };
  }
  return countCodePoints(value) > MAX_NAME_LENGTH
    ? { error: 'errors.textTooLong' }
    : { value };
};

/** A blank note is null. */
export const parseNote = text => {
  const value = normalizeWhitespace(text);
  return countCodePoints(value) > MAX_NOTE_LENGTH
    ? { error: 'errors.textTooLong' }
    : { value: value || null };
};

/** A blank field is 0; anything but digits is NaN. */
const parseCount = text => {
  const digits = normalizeDigits(text).trim();
  return /^\d*$/.test(digits) ? Number(digits) : NaN;
};

/** Returns the total in minutes. The minutes field may exceed 59. */
export const parseDuration = ({ hours, minutes }) => {
  const value = parseCount(hours) * 60 + parseCount(minutes);
  return value >= MIN_DURATION_MIN && value <= MAX_DURATION_MIN
    ? { value }
    : { error: 'errors.durationRange' };
};

export const toDurationFields = durationMin => ({
  hours: String(Math.floor(durationMin / 60)),
  minutes: String(durationMin % 60),
});
