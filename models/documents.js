import omit from 'lodash/omit';
import * as v from 'valibot';
import {
  applianceSchema,
  householdSchema,
  programSchema,
  sessionOrTombstoneSchema,
} from './schemas';

const ENTITY_SCHEMAS = {
  households: householdSchema,
  appliances: applianceSchema,
  programs: programSchema,
  sessions: sessionOrTombstoneSchema,
};

// The path gives the first three. Only the server writes shareId.
const OMITTED_FIELDS = ['id', 'householdId', 'isShared', 'shareId'];

/** Returns the Firestore fields of entity. The writer adds updatedAt. */
export const toDocumentFields = entity => omit(entity, OMITTED_FIELDS);

/** Returns the entity for the fields of a Firestore document, or throws a ValiError. */
export const fromDocumentFields = ({ collection, householdId, id, fields }) =>
  v.parse(ENTITY_SCHEMAS[collection], {
    shareId: null,
    ...fields,
    id,
    householdId,
    isShared: true,
  });
