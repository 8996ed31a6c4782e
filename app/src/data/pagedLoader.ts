import {
  getCountFromServer,
  getDocsFromServer,
  limit,
  query,
  startAfter,
  type Query,
} from 'firebase/firestore';

import { getErrorCode } from './errors';
import { enforceTimeout } from './requests';

/** The timeout applies to each page, so a page must be small enough for a weak connection. */
const DEFAULT_PAGE_SIZE = 250;

export interface LoadProgress {
  loadedCount: number;
  totalCount: number;
}

export interface LoadOptions {
  signal: AbortSignal;
  onProgress: (progress: LoadProgress) => void;
  pageSize?: number;
}

type PagedLoader = <T>(recordQuery: Query<T>) => Promise<T[]>;

/** A return from the background reopens the connection, which rejects the pending read. */
function sendWithOneRetry<T>(sendRequest: () => Promise<T>): Promise<T> {
  return sendRequest().catch((error: unknown) => {
    if (getErrorCode(error) === 'unreachable') return sendRequest();
    throw error;
  });
}

/** Rejects as soon as `signal` aborts. Firestore cannot cancel a read, so its result is ignored. */
function sendAbortableRequest<T>(sendRequest: () => Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    function rejectAsAborted(): void {
      reject(new Error('Request aborted by signal'));
    }
    if (signal.aborted) {
      rejectAsAborted();
      return;
    }
    signal.addEventListener('abort', rejectAsAborted);
    enforceTimeout(sendWithOneRetry(sendRequest))
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}

/**
 * Counts the records of `queries`, and returns a function that loads one of them with a cursor and
 * reports progress across all of them. It reads from the server only, and returns every record or
 * rejects.
 */
export async function createPagedLoader(
  queries: readonly Query<unknown>[],
  { signal, onProgress, pageSize = DEFAULT_PAGE_SIZE }: LoadOptions,
): Promise<PagedLoader> {
  const counts = await sendAbortableRequest(
    () => Promise.all(queries.map((recordQuery) => getCountFromServer(recordQuery))),
    signal,
  );
  const totalCount = counts.reduce((sum, snapshot) => sum + snapshot.data().count, 0);
  let loadedCount = 0;
  onProgress({ loadedCount, totalCount });

  return async function loadRecords<T>(recordQuery: Query<T>): Promise<T[]> {
    const records: T[] = [];
    let pageQuery = query(recordQuery, limit(pageSize));
    while (true) {
      const { docs } = await sendAbortableRequest(() => getDocsFromServer(pageQuery), signal);
      records.push(...docs.map((snapshot) => snapshot.data()));
      loadedCount += docs.length;
      onProgress({ loadedCount, totalCount: Math.max(totalCount, loadedCount) });
      if (docs.length < pageSize) return records;
      pageQuery = query(recordQuery, startAfter(docs.at(-1)), limit(pageSize));
    }
  };
}
