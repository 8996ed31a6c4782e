import { FieldValue, Firestore, WriteBatch } from 'firebase-admin/firestore';

/** Lists every document under `parent`, including those whose parent document is missing. */
async function listDescendants(parent) {
  const descendants = [];
  for (const collection of await parent.listCollections()) {
    const references = await collection.listDocuments();
    const nestedDocuments = await Promise.all(references.map(listDescendants));
    descendants.push(...(await collection.get()).docs, ...nestedDocuments.flat());
  }
  return descendants;
}

/** Scans the whole database. Returns the paths of the documents that contain any of `searchTexts`. */
export async function findPathsContaining(backend, searchTexts) {
  return (await listDescendants(backend.db))
    .filter((document) => {
      const content = JSON.stringify([document.ref.path, document.data()]);
      return searchTexts.some((text) => content.includes(text));
    })
    .map((document) => document.ref.path);
}

/**
 * Runs `operation` with every commit and recursive delete after the first `writeCount` rejected.
 * Returns whether that interrupted it.
 */
export async function interruptAfterWrites(writeCount, operation) {
  const interruption = new Error(`Interrupted after ${writeCount} writes`);
  let attemptCount = 0;
  const spies = [
    [WriteBatch.prototype, 'commit'],
    [Firestore.prototype, 'recursiveDelete'],
  ].map(([prototype, methodName]) => {
    const originalMethod = prototype[methodName];
    return jest.spyOn(prototype, methodName).mockImplementation(function (...args) {
      attemptCount += 1;
      return attemptCount > writeCount
        ? Promise.reject(interruption)
        : originalMethod.apply(this, args);
    });
  });

  try {
    await operation();
    return false;
  } catch (error) {
    if (error !== interruption) throw error;
    return true;
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
}

/** Erases a member from the team document, which is the first step of deleting their account. */
export function deleteMemberEntry(backend, { teamId }, { membershipId }) {
  return backend.db
    .doc(`teams/${teamId}`)
    .update(`membersById.${membershipId}`, FieldValue.delete());
}

export function expectDeletedAuthRecord(backend, { userId }) {
  return expect(backend.auth.getUser(userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
}
