import * as v from 'valibot';
import { parseStoredValue, StoredDataError } from '../models/storedData';
import { accountStateSchema } from './accountSlice';
import { entitiesStateSchema } from './entitiesSlice';
import { settingsStateSchema } from './settingsSlice';
import { sharesStateSchema } from './sharesSlice';
import { syncStateSchema } from './syncSlice';
import { systemStateSchema } from './systemSlice';

export const STATE_KEY = 'persist:root';

/** Raising this needs a migration in parseStoredState and a fixture in test/fixtures. */
export const FORMAT_VERSION = 1;

const SLICE_SCHEMAS = {
  account: accountStateSchema,
  entities: entitiesStateSchema,
  settings: settingsStateSchema,
  shares: sharesStateSchema,
  sync: syncStateSchema,
  system: systemStateSchema,
};

export const STORED_SLICES = Object.keys(SLICE_SCHEMAS);

const slicesSchema = v.object(SLICE_SCHEMAS);

const versionSchema = v.object({
  _persist: v.object({ version: v.pipe(v.number(), v.minValue(1)) }),
});

/** Returns the stored slices in the current format, or throws a StoredDataError. */
export const parseStoredState = text => {
  const { version } = parseStoredValue(STATE_KEY, text, versionSchema)._persist;
  if (version > FORMAT_VERSION) {
    throw new StoredDataError('newer', STATE_KEY);
  }
  return parseStoredValue(STATE_KEY, text, slicesSchema);
};

/** Throws a ValiError for a state that parseStoredState would reject, so that it never replaces a readable one. */
export const serializeStoredState = state => {
  v.assert(slicesSchema, state);
  return JSON.stringify(state);
};
