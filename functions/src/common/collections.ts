import {
  getRootPath,
  getSettingsPath,
  mapInstantFields,
  type CollectionPath,
  type SettingsRecords,
  type StoredRecord,
  type TeamRecord,
  type TeamRecords,
} from '@varsity99/core';
import {
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type FirestoreDataConverter,
  type Query,
} from 'firebase-admin/firestore';

/** A record as Firestore holds it. `update` and `where` bypass the converter and take this form. */
export type Stored<T> = StoredRecord<T, Timestamp>;
export type RecordReference<T> = DocumentReference<T, Stored<T>>;

function createConverter<T>(): FirestoreDataConverter<T, Stored<T>> {
  return {
    toFirestore: (record: object) =>
      mapInstantFields(record, (value) =>
        typeof value === 'number' ? Timestamp.fromMillis(value) : value,
      ),
    fromFirestore: (snapshot) =>
      mapInstantFields(snapshot.data(), (value) =>
        value instanceof Timestamp ? value.toMillis() : value,
      ),
  } as FirestoreDataConverter<T, Stored<T>>;
}

export function getCollection<T>(
  db: Firestore,
  { path }: CollectionPath<T>,
): CollectionReference<T, Stored<T>> {
  return db.collection(path).withConverter(createConverter<T>());
}

/** Queries the collections called `name` of all teams. */
export function getCollectionGroup<K extends keyof TeamRecords>(
  db: Firestore,
  name: K,
): Query<TeamRecords[K], Stored<TeamRecords[K]>> {
  return db.collectionGroup(name).withConverter(createConverter<TeamRecords[K]>());
}

export function getTeamReference(db: Firestore, teamId: string): RecordReference<TeamRecord> {
  return getCollection(db, getRootPath('teams')).doc(teamId);
}

export function getSettingsReference<K extends keyof SettingsRecords>(
  db: Firestore,
  teamId: string,
  settingsId: K,
): RecordReference<SettingsRecords[K]> {
  return getCollection(db, getSettingsPath<K>(teamId)).doc(settingsId);
}
