import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

const RECORDS_PER_COMMIT = 500;

/** Calls `writeRecord` for each record, with a batch that is committed when it is full. */
export async function commitInBatches<T>(
  db: Firestore,
  records: readonly T[],
  writeRecord: (batch: WriteBatch, record: T) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < records.length; startIndex += RECORDS_PER_COMMIT) {
    const batch = db.batch();
    for (const record of records.slice(startIndex, startIndex + RECORDS_PER_COMMIT)) {
      writeRecord(batch, record);
    }
    await batch.commit();
  }
}
