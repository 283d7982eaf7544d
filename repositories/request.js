import { BackendError } from '../models/backendError';
import { raceTimeout } from '../models/timeout';

export const REQUEST_TIMEOUT_MS = 15000;

// The Functions SDK reports a failed connection as 'internal'.
const NO_REPLY_CODES = [
  'deadline-exceeded',
  'internal',
  'network-request-failed',
  'timeout',
];

const toBackendError = cause => {
  const code = String(cause.code ?? 'unknown').replace(/^\w+\//, '');
  return new BackendError(
    NO_REPLY_CODES.includes(code) ? 'unavailable' : code,
    { details: cause.details, cause },
  );
};

/** Resolves like `request`, or rejects with a BackendError, after timeoutMs at the latest. */
export const awaitRequest = (request, timeoutMs = REQUEST_TIMEOUT_MS) =>
  raceTimeout(
    request.catch(error => Promise.reject(toBackendError(error))),
    timeoutMs,
    () => Promise.reject(new BackendError('unavailable')),
  );
