/** Leaves out the look-alikes 0 O Q D, 1 I L, 2 Z, 5 S, 8 B and U V. */
export const INVITE_ALPHABET = 'ACEFGHJKMNPRTWXY34679';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_MS = 48 * 60 * 60 * 1000;

export const INVITE_CODE_PATTERN = new RegExp(
  `^[${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`,
);

/** Returns the code in text, ignoring case, width, spaces and hyphens, or null if it is not one. */
export const parseInviteCode = text => {
  const code = text
    .normalize('NFKC')
    .replace(/[\s\-\u2010-\u2015\u2212\u30fc]/g, '')
    .toUpperCase();
  return INVITE_CODE_PATTERN.test(code) ? code : null;
};

/** Formats "ACEF3467" as "ACEF-3467". */
export const formatInviteCode = code => `${code.slice(0, 4)}-${code.slice(4)}`;
