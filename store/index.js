import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { accountReducer } from './accountSlice';
import { connectionReducer } from './connectionSlice';
import { deviceReducer } from './deviceSlice';
import { entitiesReducer } from './entitiesSlice';
import { noticesReducer } from './noticesSlice';
import { settingsReducer } from './settingsSlice';
import { sharesReducer } from './sharesSlice';
import { FORMAT_VERSION, STORED_SLICES } from './storedState';
import { syncReducer } from './syncSlice';
import { systemReducer } from './systemSlice';
import { uiReducer } from './uiSlice';
import { withSyncQueue } from './withSyncQueue';

const rootReducer = combineReducers({
  account: accountReducer,
  connection: connectionReducer,
  device: deviceReducer,
  entities: entitiesReducer,
  notices: noticesReducer,
  settings: settingsReducer,
  shares: sharesReducer,
  sync: syncReducer,
  system: systemReducer,
  ui: uiReducer,
});

/**
 * `runtime` is the thunks' extra argument. `stateStorage` hands redux-persist
 * an already validated state, because redux-persist overwrites what it fails to read.
 */
export const createStore = ({ runtime, stateStorage }) =>
  configureStore({
    reducer: persistReducer(
      {
        key: 'root',
        version: FORMAT_VERSION,
        whitelist: STORED_SLICES,
        storage: stateStorage,
        getStoredState: stateStorage.getLoadedState,
        serialize: false,
        timeout: 0,
      },
      withSyncQueue(rootReducer),
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        // Both checks walk every action, and an import carries thousands of sessions.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
