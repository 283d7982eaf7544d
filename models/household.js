/** The ownerId and startedBy of everything in a household that is not shared. */
export const LOCAL_USER_ID = 'local';

export const createLocalHousehold = ({ id, name, nowMs }) => ({
  id,
  name,
  ownerId: LOCAL_USER_ID,
  memberIds: [],
  memberNames: {},
  createdAt: nowMs,
  isShared: false,
});

/** Returns the id under which the user with uid userId acts in household. */
export const getActorId = (household, userId) =>
  household.isShared ? userId : LOCAL_USER_ID;

export const isHouseholdOwner = (household, userId) =>
  !household.isShared || household.ownerId === userId;

export const isSessionStarter = (household, session, userId) =>
  !household.isShared || session.startedBy === userId;
