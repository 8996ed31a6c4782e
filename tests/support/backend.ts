import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { parseCallableInput } from '../../functions/src/common/callable';
import { getCollection } from '../../functions/src/common/collections';

export function connectBackend(projectId) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run this test with `npm test`.');
  }
  const app = initializeApp({ projectId }, randomUUID());
  const db = getFirestore(app);
  const auth = getAuth(app);

  return {
    db,
    auth,

    async createAccount() {
      const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
      const { uid } = await auth.createUser(credentials);
      return { userId: uid, ...credentials };
    },

    /** Returns a function that validates its input and runs `handler`, as the callable does. */
    bindCallable(name, handler) {
      return async ({ userId }, data, now = Date.now()) =>
        handler({ db, auth, userId, now }, parseCallableInput(name, data));
    },

    async readRecord(collectionPath, id) {
      return (await getCollection(db, collectionPath).doc(id).get()).data();
    },

    async listRecords(collectionPath) {
      const snapshot = await getCollection(db, collectionPath).get();
      return snapshot.docs.map((document) => document.data());
    },
  };
}

/**
 * Admin access to the emulators, for one test file. Triggers fire only in the demo project, so in
 * the default, unique project a test calls handlers itself and chooses their order and time.
 */
export function createBackend(projectId = `demo-${randomUUID().slice(0, 8)}`) {
  const backend = connectBackend(projectId);
  afterAll(() => deleteApp(backend.auth.app));
  return backend;
}

export function expectRefusal(promise, errorCode) {
  return expect(promise).rejects.toMatchObject({ details: { errorCode } });
}
