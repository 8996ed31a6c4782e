import { DocumentReference, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

/** Firestore bills one read for a missing document or an empty result. */
function countBilledReads(result) {
  return Math.max(1, result.length ?? result.size ?? 1);
}

/** Counts the documents that the Admin SDK reads and writes in this process while `work` runs. */
export async function countServerOperations(work) {
  const readSpies = [
    ...[DocumentReference, Query, Transaction].map(({ prototype }) => jest.spyOn(prototype, 'get')),
    jest.spyOn(Transaction.prototype, 'getAll'),
  ];
  // Transactions and document references write through a WriteBatch.
  const writeSpies = ['create', 'set', 'update', 'delete'].map((name) =>
    jest.spyOn(WriteBatch.prototype, name),
  );
  try {
    await work();
    const readResults = await Promise.all(
      readSpies.flatMap((spy) => spy.mock.results.map(({ value }) => value)),
    );
    return {
      readCount: readResults.reduce((sum, result) => sum + countBilledReads(result), 0),
      writeCount: writeSpies.reduce((sum, spy) => sum + spy.mock.calls.length, 0),
    };
  } finally {
    for (const spy of [...readSpies, ...writeSpies]) spy.mockRestore();
  }
}
