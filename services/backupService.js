import { nanoid } from '@reduxjs/toolkit';
import { lightFormat } from 'date-fns/lightFormat';
import chunk from 'lodash/chunk';
import {
  BackupError,
  checkBackupSize,
  checkHouseholds,
  parseBackupOutline,
  parseSessions,
  serializeBackup,
} from '../models/backup';
import { copyWithNewIds } from '../models/householdCopy';
import { MAX_NAME_LENGTH } from '../models/limits';
import { selectHouseholds } from '../store/selectors';
import { switchHousehold } from './householdService';
import { exportHousehold, importHousehold } from './householdTransfer';

const VALIDATION_BATCH_SIZE = 5000;

/** Calls processItem(item, onItemProgress) for one item at a time, reporting overall progress from 0 to 1. */
const mapWithProgress = async (items, onProgress, processItem) => {
  const results = [];
  for (const item of items) {
    const reportProgress = fraction =>
      onProgress?.((results.length + fraction) / items.length);
    results.push(await processItem(item, reportProgress));
  }
  return results;
};

const yieldToRenderer = () => new Promise(resolve => setTimeout(resolve));

/** Resolves to false if the user cancels the file picker. */
export const createBackup =
  onProgress =>
  async (dispatch, getState, { platform }) => {
    const households = await mapWithProgress(
      selectHouseholds(getState()).filter(({ isShared }) => !isShared),
      onProgress,
      ({ id }, reportProgress) => dispatch(exportHousehold(id, reportProgress)),
    );
    // The user must not rely on a file that a restore would refuse.
    checkHouseholds(households);
    const nowMs = Date.now();
    return platform.files.saveFile({
      name: `appliance-timer-${lightFormat(nowMs, 'yyyy-MM-dd')}.json`,
      text: serializeBackup(households, nowMs),
    });
  };

const validateHousehold = async (household, onProgress) => {
  const batches = await mapWithProgress(
    chunk(household.sessions, VALIDATION_BATCH_SIZE),
    onProgress,
    async (batch, reportProgress) => {
      const sessions = parseSessions(batch);
      reportProgress(1);
      if (batch.length === VALIDATION_BATCH_SIZE) {
        await yieldToRenderer();
      }
      return sessions;
    },
  );
  return { ...household, sessions: batches.flat() };
};

/** Lets the user pick a file and resolves to its backup, or to null on Cancel. Changes nothing. */
export const readBackup =
  onProgress =>
  async (dispatch, getState, { platform }) => {
    const file = await platform.files.pickFile();
    if (!file) {
      return null;
    }
    checkBackupSize(file.sizeBytes);
    const text = await file.readText().catch(error => {
      throw new BackupError('unreadable', error.message);
    });
    const outline = parseBackupOutline(text);
    const households = await mapWithProgress(
      outline.households,
      onProgress,
      validateHousehold,
    );
    checkHouseholds(households);
    return { createdAt: outline.createdAt, households };
  };

/** True when restoring household data under its own ids would overwrite something. */
export const selectIsOnDevice = ({ entities }, household) =>
  Boolean(entities.households[household.id]) ||
  ['appliances', 'programs', 'sessions'].some(collection =>
    household[collection].some(({ id }) => entities[collection][id]),
  );

const buildCopyName = (t, name) => {
  const suffixLength = t('backup.copyName', { name: '' }).length;
  const shortName = Array.from(name).slice(0, MAX_NAME_LENGTH - suffixLength);
  return t('backup.copyName', { name: shortName.join('') });
};

/** Adds each of `households`; one that is already on the device is added as a copy. */
export const restoreHouseholds =
  (households, onProgress) =>
  async (dispatch, getState, { i18n }) => {
    const restoredIds = await mapWithProgress(
      households,
      onProgress,
      async (household, reportProgress) => {
        const data = selectIsOnDevice(getState(), household)
          ? {
              ...copyWithNewIds(household, nanoid),
              name: buildCopyName(i18n.t, household.name),
            }
          : household;
        await dispatch(importHousehold(data, reportProgress));
        return data.id;
      },
    );
    dispatch(switchHousehold(restoredIds[0]));
  };
