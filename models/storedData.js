import * as v from 'valibot';

/** reason is 'unreadable' (the read failed), 'corrupt' or 'newer'. */
export class StoredDataError extends Error {
  constructor(reason, key, cause) {
    super(`stored value at key ${key} is ${reason}`, { cause });
    this.name = 'StoredDataError';
    this.reason = reason;
  }
}

/** Returns the JSON `text` that was stored at `key`, validated against `schema`. */
export const parseStoredValue = (key, text, schema) => {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text, {
    abortEarly: true,
  });
  if (!result.success) {
    throw new StoredDataError('corrupt', key, new v.ValiError(result.issues));
  }
  return result.output;
};
