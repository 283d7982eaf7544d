import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import * as v from 'valibot';
import { idSchema, timestampSchema } from '../models/schemas';
import { buildShareContent, shareContentFields } from '../models/shareLink';
import { changesCommitted, changesReceived } from './entitiesSlice';
import { settingsChanged } from './settingsSlice';

const linkSchema = v.object({
  sessionId: idSchema,
  householdId: idSchema,
  applianceId: idSchema,
  shareId: idSchema,
  url: v.string(),
  // What the page should show. It is kept here because the session may be archived before it is sent.
  content: v.object(shareContentFields),
  // null while `content` is unsent.
  sentAt: v.nullable(timestampSchema),
  // True once the server has the session's document and updates the link from it.
  isServerManaged: v.boolean(),
});

const initialState = {
  // By session id: the links that this device has requested.
  links: {},
  // Session ids by share id, until the server has confirmed the revocation.
  revocations: {},
};

export const sharesStateSchema = v.object({
  links: v.record(idSchema, linkSchema),
  revocations: v.record(idSchema, idSchema),
});

const queueRevocation = (state, { sessionId, shareId }) => {
  delete state.links[sessionId];
  state.revocations[shareId] = sessionId;
};

const setContent = (link, content) => {
  if (!isEqual(link.content, content)) {
    link.content = content;
    link.sentAt = null;
  }
};

const affectsLink = ({ collection, id }, link) =>
  id ===
  {
    households: link.householdId,
    appliances: link.applianceId,
    sessions: link.sessionId,
  }[collection];

const applyChange = (state, link, { collection, value }, isReceived) => {
  if (value === null || value.status === 'deleted') {
    // A shared household also leaves the device at sign-out, and its links stay live.
    if (link.isServerManaged) {
      delete state.links[link.sessionId];
    } else {
      queueRevocation(state, link);
    }
  } else if (collection === 'appliances') {
    setContent(link, { ...link.content, applianceName: value.name });
  } else if (collection === 'sessions') {
    const appliance = { name: link.content.applianceName };
    setContent(link, buildShareContent(value, appliance));
    if (value.shareId === link.shareId) {
      link.isServerManaged = true;
    } else if (isReceived && link.isServerManaged) {
      // Another member has revoked it.
      delete state.links[link.sessionId];
    }
  }
};

const sharesSlice = createSlice({
  name: 'shares',
  initialState,
  reducers: {
    linkCreated: (state, { payload: link }) => {
      state.links[link.sessionId] = link;
    },

    /** Content that changed while the request was in flight stays unsent. */
    linkSent: (state, { payload: { link, sentAt } }) => {
      const current = state.links[link.sessionId];
      if (
        current?.shareId === link.shareId &&
        isEqual(current.content, link.content)
      ) {
        current.sentAt = sentAt;
      }
    },

    linkEnded: (state, { payload: { sessionId, shareId } }) => {
      if (state.links[sessionId]?.shareId === shareId) {
        delete state.links[sessionId];
      }
    },

    revocationQueued: (state, { payload }) => queueRevocation(state, payload),

    revocationSent: (state, { payload: shareId }) => {
      delete state.revocations[shareId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(settingsChanged, (state, { payload }) =>
        payload.userId === null ? initialState : state,
      )
      .addMatcher(isAnyOf(changesCommitted, changesReceived), (state, action) =>
        Object.values(state.links).forEach(link =>
          action.payload.changes
            .filter(change => affectsLink(change, link))
            .forEach(change =>
              applyChange(state, link, change, changesReceived.match(action)),
            ),
        ),
      ),
});

export const {
  linkCreated,
  linkEnded,
  linkSent,
  revocationQueued,
  revocationSent,
} = sharesSlice.actions;
export const sharesReducer = sharesSlice.reducer;
