import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { toDocumentFields } from '../../../models/documents';
import { createId, emulatorConfig } from './emulators';

const VERIFIED = { email_verified: true };

// The unverified caller has the owner's uid, so only email_verified tells them apart.
const CALLERS = {
  owner: ['owner', VERIFIED],
  member: ['member', VERIFIED],
  formerMember: ['formerMember', VERIFIED],
  stranger: ['stranger', VERIFIED],
  unverified: ['owner', { email_verified: false }],
  signedOut: null,
};

const ROLES = Object.keys(CALLERS);

export const getUserId = role => CALLERS[role]?.[0] ?? 'nobody';

export const addUpdatedAt = fields => ({
  ...fields,
  updatedAt: serverTimestamp(),
});

export const toDocument = entity => addUpdatedAt(toDocumentFields(entity));

/** Resolves to whether the rules allow `request`. Any other failure rejects. */
export const isAllowed = async request => {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
};

/** Registers the Jest hooks for firestore.rules, in a project where no trigger runs. */
export const setUpRules = () => {
  let environment;
  let databases;

  beforeAll(async () => {
    // The SDK logs each denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: 'demo-rules',
      firestore: {
        host: emulatorConfig.host,
        port: emulatorConfig.ports.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    databases = Object.fromEntries(
      Object.entries(CALLERS).map(([role, caller]) => [
        role,
        (caller
          ? environment.authenticatedContext(...caller)
          : environment.unauthenticatedContext()
        ).firestore(),
      ]),
    );
  });

  afterAll(() => environment.cleanup());

  const seedDocument = (path, fields) =>
    environment.withSecurityRulesDisabled(context =>
      setDoc(doc(context.firestore(), path), fields),
    );

  /** Resolves to the path of a new household of `owner` and `member`. */
  const seedHousehold = async fields => {
    const path = `households/${createId()}`;
    await seedDocument(
      path,
      addUpdatedAt({
        name: 'Home',
        ownerId: 'owner',
        memberIds: ['owner', 'member'],
        memberNames: { owner: 'Owner', member: 'Member' },
        createdAt: 1000,
        ...fields,
      }),
    );
    return path;
  };

  /** Resolves to the roles for which the rules allow sendRequest(database, role). */
  const findAllowedRoles = async sendRequest => {
    const allowedRoles = [];
    for (const role of ROLES) {
      if (await isAllowed(sendRequest(databases[role], role))) {
        allowedRoles.push(role);
      }
    }
    return allowedRoles;
  };

  return {
    findAllowedRoles,
    getDatabase: role => databases[role],
    seedDocument,
    seedHousehold,
  };
};
