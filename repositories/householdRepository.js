import {
  collection as getCollection,
  deleteDoc,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  terminate,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { fromDocumentFields, toDocumentFields } from '../models/documents';

const SESSION_PAGE_SIZE = 500;
const WITH_METADATA = { includeMetadataChanges: true };

const toWrittenFields = entity => ({
  ...toDocumentFields(entity),
  updatedAt: serverTimestamp(),
});

const toEntity = snapshot => {
  const { parent } = snapshot.ref;
  return fromDocumentFields({
    collection: parent.id,
    householdId: parent.parent?.id,
    id: snapshot.id,
    fields: snapshot.data(),
  });
};

/** Leaves out the SDK's echo of unacknowledged writes, and documents that this version cannot parse. */
const parseDocuments = (snapshots, parseDocument) =>
  snapshots
    .filter(snapshot => !snapshot.metadata.hasPendingWrites)
    .flatMap(snapshot => {
      try {
        return [parseDocument(snapshot)];
      } catch (error) {
        console.warn(`skipped invalid document ${snapshot.ref.path}`, error);
        return [];
      }
    });

/** True for a session that the server cancelled in favor of a later start. */
const isReplacedSession = snapshot =>
  snapshot.get('status') === 'cancelled' && Boolean(snapshot.get('replacedBy'));

const toSessionUpdate = snapshot => ({
  session: toEntity(snapshot),
  updatedAt: Math.floor(snapshot.get('updatedAt').toMillis()),
  isReplaced: isReplacedSession(snapshot),
});

/**
 * Reads and writes shared households. A write stays pending while offline.
 * A listener receives { ids, values, isFromCache }: the id of every document,
 * and the entities among them that the server has confirmed.
 */
export const createHouseholdRepository = firestore => {
  const getChildren = (householdId, collection) =>
    getCollection(firestore, 'households', householdId, collection);

  const getReference = ({ collection, householdId, id }) =>
    collection === 'households'
      ? doc(firestore, collection, id)
      : doc(getChildren(householdId, collection), id);

  const querySessionsAfter = (householdId, sinceMs, ...constraints) =>
    query(
      getChildren(householdId, 'sessions'),
      where('updatedAt', '>', Timestamp.fromMillis(sinceMs)),
      orderBy('updatedAt'),
      orderBy(documentId()),
      ...constraints,
    );

  const observeQuery = (observedQuery, listener, onError) =>
    onSnapshot(
      observedQuery,
      WITH_METADATA,
      ({ docs, metadata }) =>
        listener({
          ids: docs.map(({ id }) => id),
          values: parseDocuments(docs, toEntity),
          isFromCache: metadata.fromCache,
        }),
      onError,
    );

  return {
    observeHouseholds: (userId, listener, onError) =>
      observeQuery(
        query(
          getCollection(firestore, 'households'),
          where('memberIds', 'array-contains', userId),
        ),
        listener,
        onError,
      ),

    observeCollection: (householdId, collection, listener, onError) =>
      observeQuery(getChildren(householdId, collection), listener, onError),

    /** `listener` receives { updates, isFromCache }; an update is { session, updatedAt, isReplaced }. */
    observeSessions: (householdId, sinceMs, listener, onError) =>
      onSnapshot(
        querySessionsAfter(householdId, sinceMs),
        WITH_METADATA,
        snapshot => {
          const changed = snapshot
            .docChanges(WITH_METADATA)
            .filter(({ type }) => type !== 'removed')
            .map(change => change.doc);
          listener({
            updates: parseDocuments(changed, toSessionUpdate),
            isFromCache: snapshot.metadata.fromCache,
          });
        },
        onError,
      ),

    /** Resolves to { updates, nextPageToken }; the token is null on the last page. */
    readSessionPage: async (householdId, sinceMs, pageToken) => {
      const { docs } = await getDocsFromServer(
        querySessionsAfter(
          householdId,
          sinceMs,
          ...(pageToken ? [startAfter(pageToken)] : []),
          limit(SESSION_PAGE_SIZE),
        ),
      );
      return {
        updates: parseDocuments(docs, toSessionUpdate),
        nextPageToken: docs.length < SESSION_PAGE_SIZE ? null : docs.at(-1),
      };
    },

    /** Resolves to { value, isReplaced }; value is null if the document does not exist. */
    readDocument: async document => {
      const snapshot = await getDocFromServer(getReference(document));
      return {
        value: snapshot.exists() ? toEntity(snapshot) : null,
        isReplaced: isReplacedSession(snapshot),
      };
    },

    /** Writes a queue entry. An edit uses updateDoc, so that it cannot recreate a deleted document. */
    writeEntry: entry => {
      const { collection, value, serverValue } = entry;
      const reference = getReference(entry);
      if (value === null) {
        return deleteDoc(reference);
      }
      if (collection === 'households') {
        return updateDoc(reference, toWrittenFields({ name: value.name }));
      }
      if (collection === 'sessions') {
        // Merging keeps the fields that the server added; a tombstone drops them.
        const merge = value.status !== 'deleted';
        return setDoc(reference, toWrittenFields(value), { merge });
      }
      const write = serverValue === null ? setDoc : updateDoc;
      return write(reference, toWrittenFields(value));
    },

    writeSessions: sessions => {
      const batch = writeBatch(firestore);
      sessions.forEach(session =>
        batch.set(
          getReference({ ...session, collection: 'sessions' }),
          toWrittenFields(session),
          { merge: true },
        ),
      );
      return batch.commit();
    },

    /** Skips the SDK's backoff, which grows to a minute. */
    reconnect: () =>
      Promise.all([disableNetwork(firestore), enableNetwork(firestore)]),

    /** Discards the cache and unacknowledged writes, whose promises then never settle. */
    close: () => terminate(firestore),
  };
};
