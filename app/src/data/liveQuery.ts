import type { CollectionPath } from '@varsity99/core';
import {
  disableNetwork,
  enableNetwork,
  onSnapshot,
  type CollectionReference,
  type Firestore,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';

import { getCollection, getReference } from './collections';

/** A description of live data. `useLiveQuery` runs it. */
export interface LiveQuery<T> {
  /** Equal keys share one listener. The key of a team's data starts with the team's path. */
  key: string;
  /** Whether results are saved on the device for offline use. */
  isCached?: boolean;
  subscribe(
    db: Firestore,
    onData: (data: T) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
}

/**
 * Only snapshots that the server confirmed are passed on, because an offline start emits an empty
 * one from the SDK's memory. The confirmation can be a change of metadata alone.
 */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Yields null for a missing document. */
export function createDocumentQuery<T>(
  collectionPath: CollectionPath<T>,
  id: string,
): LiveQuery<T | null> {
  return {
    key: `${collectionPath.path}/${id}`,
    subscribe: (db, onData, onError) =>
      onSnapshot(
        getReference(db, collectionPath, id),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (!snapshot.metadata.fromCache) onData(snapshot.data() ?? null);
        },
        onError,
      ),
  };
}

/** An unchanged record keeps its identity between results, so its memoized row does not render. */
export function createListQuery<T>(
  key: string,
  buildQuery: (db: Firestore) => Query<T>,
): LiveQuery<T[]> {
  return {
    key,
    subscribe(db, onData, onError) {
      const recordsById = new Map<string, T>();
      return onSnapshot(
        buildQuery(db),
        LISTEN_OPTIONS,
        (snapshot) => {
          for (const { type, doc } of snapshot.docChanges()) {
            if (type === 'removed') recordsById.delete(doc.id);
            else recordsById.set(doc.id, doc.data());
          }
          if (snapshot.metadata.fromCache) return;
          onData(snapshot.docs.map((doc) => recordsById.get(doc.id) ?? doc.data()));
        },
        onError,
      );
    },
  };
}

/** Lists one collection. `filterKey` must differ whenever `addConstraints` does. */
export function createCollectionQuery<T>(
  collectionPath: CollectionPath<T>,
  filterKey = 'all',
  addConstraints: (records: CollectionReference<T>) => Query<T> = (records) => records,
): LiveQuery<T[]> {
  return createListQuery(`${collectionPath.path}?${filterKey}`, (db) =>
    addConstraints(getCollection(db, collectionPath)),
  );
}

/**
 * Reopens the stream that all listeners share. On a device, the SDK does not learn of network
 * changes: it would wait for a backoff of up to a minute, or keep a broken connection.
 */
export async function reconnectListeners(db: Firestore): Promise<void> {
  await Promise.all([disableNetwork(db), enableNetwork(db)]);
}
