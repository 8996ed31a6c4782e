import { mapInstantFields, type CollectionPath, type TeamRecords } from '@varsity99/core';
import {
  collection,
  collectionGroup,
  doc,
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type FirestoreDataConverter,
  type Query,
} from 'firebase/firestore';

/** Writes need no conversion: the only instant that a client may write is `serverTimestamp()`. */
function createConverter<T>(): FirestoreDataConverter<T> {
  return {
    toFirestore: (record: object) => record,
    fromFirestore: (snapshot) =>
      mapInstantFields(snapshot.data({ serverTimestamps: 'estimate' }), (value) =>
        value instanceof Timestamp ? value.toMillis() : value,
      ),
  } as FirestoreDataConverter<T>;
}

export function getCollection<T>(
  db: Firestore,
  { path }: CollectionPath<T>,
): CollectionReference<T> {
  return collection(db, path).withConverter(createConverter<T>());
}

export function getReference<T>(
  db: Firestore,
  collectionPath: CollectionPath<T>,
  id: string,
): DocumentReference<T> {
  return doc(getCollection(db, collectionPath), id);
}

/** Queries the collections called `name` of all teams. */
export function getCollectionGroup<K extends keyof TeamRecords>(
  db: Firestore,
  name: K,
): Query<TeamRecords[K]> {
  return collectionGroup(db, name).withConverter(createConverter<TeamRecords[K]>());
}
