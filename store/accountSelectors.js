import { selectHouseholds, selectUserId } from './selectors';

export const selectIsSharingAvailable = state => state.connection.isConfigured;

/** Returns 'unavailable', 'signedOut', 'unverified', 'expired' or 'signedIn'. */
export const selectAccountStatus = state => {
  if (!selectIsSharingAvailable(state)) {
    return 'unavailable';
  }
  if (selectUserId(state) === null) {
    return state.account.email === null ? 'signedOut' : 'unverified';
  }
  return state.connection.isCredentialExpired ? 'expired' : 'signedIn';
};

export const selectCanShare = state =>
  selectAccountStatus(state) === 'signedIn';

export const selectEmail = state => state.account.email;

/** Prefers the server's copy, which another device may have changed. */
export const selectDisplayName = state =>
  selectHouseholds(state)
    .map(({ memberNames }) => memberNames[selectUserId(state)])
    .find(Boolean) ?? state.account.displayName;
