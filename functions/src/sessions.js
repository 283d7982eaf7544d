import { applyConfirmation } from '../../models/conflict';
import { timestampSchema } from '../../models/schemas';
import { assertMember, assertOwner } from './access';
import { db } from './admin';
import { defineCallable, documentIdSchema } from './callable';
import {
  readChild,
  readHousehold,
  writeSession,
  writeTombstone,
} from './documents';
import { createError } from './errors';

const sessionInput = {
  householdId: documentIdSchema,
  sessionId: documentIdSchema,
};

const readSession = async (transaction, householdId, id) => {
  const session = await readChild(transaction, householdId, 'sessions', id);
  if (!session) {
    throw createError('sessionNotFound', `sessionId ${id} does not exist`);
  }
  return session;
};

export const confirmSession = defineCallable(
  { input: { ...sessionInput, confirmedAt: timestampSchema } },
  ({ householdId, sessionId, confirmedAt }, userId) =>
    db.runTransaction(async transaction => {
      assertMember(await readHousehold(transaction, householdId), userId);
      const session = await readSession(transaction, householdId, sessionId);
      const confirmed = applyConfirmation(session, confirmedAt);
      if (confirmed !== session) {
        writeSession(transaction, confirmed);
      }
      return { session: confirmed };
    }),
);

export const deleteSession = defineCallable(
  { input: sessionInput },
  ({ householdId, sessionId }, userId) =>
    db.runTransaction(async transaction => {
      assertOwner(await readHousehold(transaction, householdId), userId);
      const session = await readSession(transaction, householdId, sessionId);
      return { session: writeTombstone(transaction, session) };
    }),
);
