import isEqual from 'lodash/isEqual';
import { isRejection } from '../models/backendError';
import { buildShareContent, getShareExpiry } from '../models/shareLink';
import { selectCanShare } from '../store/accountSelectors';
import { buildSaveChange, changesReceived } from '../store/entitiesSlice';
import { snackbarShown } from '../store/noticesSlice';
import { selectAppliance, selectSession } from '../store/selectors';
import {
  isLinkUnsent,
  selectLink,
  selectLocalLinkCount,
  selectLocalLinks,
  selectShareId,
} from '../store/shareSelectors';
import {
  linkCreated,
  linkEnded,
  linkSent,
  revocationQueued,
  revocationSent,
} from '../store/sharesSlice';
import { callFunction } from './backendService';

/** Returns the session's current content, or null if it or its appliance is deleted. */
const selectShareContent = (state, sessionId) => {
  const session = selectSession(state, sessionId);
  const appliance = selectAppliance(state, session?.applianceId);
  return appliance ? buildShareContent(session, appliance) : null;
};

/** Stores the session's link, which the server creates if there is none. Rejects with a BackendError. */
export const createLink = sessionId => async (dispatch, getState) => {
  const { householdId, applianceId } = selectSession(getState(), sessionId);
  const sentContent = selectShareContent(getState(), sessionId);
  const { shareId, url } = await dispatch(
    callFunction('createShare', {
      householdId,
      sessionId,
      content: sentContent,
    }),
  );
  // The session may have changed, or been deleted, during the request.
  const content = selectShareContent(getState(), sessionId);
  if (content === null) {
    dispatch(revocationQueued({ sessionId, shareId }));
    return;
  }
  const link = {
    sessionId,
    householdId,
    applianceId,
    shareId,
    url,
    content,
    sentAt: isEqual(content, sentContent) ? Date.now() : null,
    isServerManaged: selectSession(getState(), sessionId).shareId === shareId,
  };
  dispatch(linkCreated(link));
};

export const openShareSheet =
  sessionId =>
  async (dispatch, getState, { i18n, platform }) => {
    const link = selectLink(getState(), sessionId);
    if (!link) {
      return;
    }
    const name = link.content.applianceName;
    try {
      await platform.shareMessage(
        i18n.t('share.message', { name, url: link.url }),
      );
    } catch (error) {
      console.warn(error);
      dispatch(snackbarShown({ messageKey: 'share.sheetFailed' }));
    }
  };

export const copyLink =
  sessionId =>
  (dispatch, getState, { platform }) => {
    platform.copyText(selectLink(getState(), sessionId).url);
    dispatch(snackbarShown({ messageKey: 'share.copied' }));
  };

/** Works offline: the share worker sends the revocation. */
export const revokeLink = session => (dispatch, getState) => {
  const shareId = selectShareId(getState(), session);
  if (shareId !== null) {
    dispatch(revocationQueued({ sessionId: session.id, shareId }));
  }
};

/** Resolves to null if the function refuses the request, since repeating it cannot succeed. */
const callUnlessRejected = (name, data) => async dispatch => {
  try {
    return await dispatch(callFunction(name, data));
  } catch (error) {
    // An HTTP 403 or 404 from a gateway has the same codes, but no reason.
    if (!isRejection(error) || !error.details?.reason) {
      throw error;
    }
    console.warn(error);
    return null;
  }
};

const sendRevocation = (shareId, sessionId) => async (dispatch, getState) => {
  await dispatch(callUnlessRejected('revokeShare', { shareId }));
  // The link would show as live again until the listener delivers the same change.
  const session = selectSession(getState(), sessionId);
  if (session?.shareId === shareId) {
    const change = buildSaveChange('sessions', { ...session, shareId: null });
    dispatch(changesReceived({ changes: [change] }));
  }
  dispatch(revocationSent(shareId));
};

const sendContent = link => async dispatch => {
  const { shareId, content } = link;
  const result = await dispatch(
    callUnlessRejected('updateShare', { shareId, content }),
  );
  dispatch(
    result?.isLive === false
      ? linkEnded(link)
      : linkSent({ link, sentAt: Date.now() }),
  );
};

/** Sends pending revocations, then changed contents. Rejects at the first that may succeed later. */
export const sendLinkChanges = () => async (dispatch, getState) => {
  const { device, shares } = getState();
  if (!device.isConnected || !selectCanShare(getState())) {
    return;
  }
  for (const [shareId, sessionId] of Object.entries(shares.revocations)) {
    await dispatch(sendRevocation(shareId, sessionId));
  }
  for (const link of Object.values(getState().shares.links).filter(
    isLinkUnsent,
  )) {
    await dispatch(sendContent(link));
  }
};

/** An unsent link stays, because the server's older content may expire later. */
export const removeExpiredLinks = () => (dispatch, getState) => {
  const nowMs = Date.now();
  Object.values(getState().shares.links)
    .filter(
      link =>
        !isLinkUnsent(link) &&
        nowMs >= getShareExpiry(link.content, link.sentAt ?? nowMs),
    )
    .forEach(link => dispatch(linkEnded(link)));
};

/** For sign-out. Resolves to whether all are revoked; the rest stay queued until then. */
export const revokeLocalLinks = () => async (dispatch, getState) => {
  selectLocalLinks(getState()).forEach(link =>
    dispatch(revocationQueued(link)),
  );
  await dispatch(sendLinkChanges()).catch(console.warn);
  return selectLocalLinkCount(getState()) === 0;
};
