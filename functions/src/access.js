import { createError } from './errors';

// household is null when its document does not exist.

export const isMember = (household, userId) =>
  Boolean(household?.memberIds.includes(userId));

export const assertMember = (household, userId) => {
  if (!isMember(household, userId)) {
    throw createError('notMember', `uid ${userId} is not in memberIds`);
  }
};

export const assertOwner = (household, userId) => {
  if (household?.ownerId !== userId) {
    throw createError('notOwner', `uid ${userId} is not the ownerId`);
  }
};
