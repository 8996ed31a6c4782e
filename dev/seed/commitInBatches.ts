import { splitIntoChunks } from '@varsity99/core';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

const RECORDS_PER_COMMIT = 500;

/** Calls `writeRecord` for each record, with a batch that is committed when it is full. */
export async function commitInBatches<T>(
  db: Firestore,
  records: readonly T[],
  writeRecord: (batch: WriteBatch, record: T) => void,
): Promise<void> {
  for (const chunk of splitIntoChunks(records, RECORDS_PER_COMMIT)) {
    const batch = db.batch();
    for (const record of chunk) writeRecord(batch, record);
    await batch.commit();
  }
}
