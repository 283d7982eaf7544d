export const isLinkUnsent = link =>
  link.sentAt === null && !link.isServerManaged;

export const selectLink = (state, sessionId) => state.shares.links[sessionId];

/** The links that only this device can keep up to date. */
export const selectLocalLinks = state =>
  Object.values(state.shares.links).filter(link => !link.isServerManaged);

/** The number of links that signing out would leave live and out of date. */
export const selectLocalLinkCount = state =>
  selectLocalLinks(state).length + Object.keys(state.shares.revocations).length;

/** session.shareId also names a link that another member created. */
export const selectShareId = (state, session) =>
  selectLink(state, session.id)?.shareId ?? session.shareId;

/** Returns 'none', 'live', 'outdated' (a change waits for a connection) or 'revoking'. */
export const selectLinkStatus = (state, session) => {
  if (Object.values(state.shares.revocations).includes(session.id)) {
    return 'revoking';
  }
  if (selectShareId(state, session) === null) {
    return 'none';
  }
  const link = selectLink(state, session.id);
  return link && isLinkUnsent(link) && !state.device.isConnected
    ? 'outdated'
    : 'live';
};
