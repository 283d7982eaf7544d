import { randomInt } from 'node:crypto';

export const generateRandomString = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
