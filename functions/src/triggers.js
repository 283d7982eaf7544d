import { onDocumentWritten } from 'firebase-functions/firestore';
import without from 'lodash/without';
import { findLatestSession } from '../../models/conflict';
import {
  ACTIVE_STATUSES,
  applyCancellation,
  isActive,
} from '../../models/session';
import { db } from './admin';
import {
  deleteMatches,
  getChildCollection,
  readChild,
  toEntity,
  writeSession,
  writeTombstone,
} from './documents';
import {
  reconcileHouseholdLinks,
  reconcileSessionLink,
} from './links/linkStore';

// Events can arrive late, twice or out of order. Each handler therefore works
// from the current documents, which also makes `retry` safe.

const queryChildrenOf = (householdId, collection, applianceId) =>
  getChildCollection(householdId, collection).where(
    'applianceId',
    '==',
    applianceId,
  );

/** Leaves the appliance with at most one active session, or none if it is deleted. */
const reconcileActiveSessions = (householdId, applianceId) =>
  db.runTransaction(async transaction => {
    const [appliance, { docs }] = await Promise.all([
      readChild(transaction, householdId, 'appliances', applianceId),
      transaction.get(
        queryChildrenOf(householdId, 'sessions', applianceId).where(
          'status',
          'in',
          ACTIVE_STATUSES,
        ),
      ),
    ]);
    const sessions = docs.map(toEntity);
    if (!appliance) {
      sessions.forEach(session => writeTombstone(transaction, session));
      return;
    }
    const latest = findLatestSession(sessions);
    without(sessions, latest).forEach(session =>
      writeSession(transaction, applyCancellation(session, latest.startedAt), {
        replacedBy: latest.id,
      }),
    );
  });

export const onSessionWritten = onDocumentWritten(
  { document: 'households/{householdId}/sessions/{sessionId}', retry: true },
  async ({ data, params: { householdId, sessionId } }) => {
    const before = data.before.data();
    const after = data.after.data();
    // Only the deletion of a household removes a session document.
    if (!after) {
      return;
    }
    const isStart = !before && isActive(after);
    if (isStart) {
      await reconcileActiveSessions(householdId, after.applianceId);
    }
    // A start may have a link from before its household was shared.
    if (isStart || before?.shareId || after.shareId) {
      await reconcileSessionLink(householdId, sessionId);
    }
  },
);

export const onApplianceWritten = onDocumentWritten(
  {
    document: 'households/{householdId}/appliances/{applianceId}',
    retry: true,
  },
  async ({ data: { before, after }, params: { householdId, applianceId } }) => {
    if (!before.exists || before.get('name') === after.get('name')) {
      return;
    }
    if (!after.exists && !(await after.ref.get()).exists) {
      await reconcileActiveSessions(householdId, applianceId);
      await deleteMatches(
        queryChildrenOf(householdId, 'programs', applianceId),
      );
    }
    await reconcileHouseholdLinks(householdId);
  },
);
