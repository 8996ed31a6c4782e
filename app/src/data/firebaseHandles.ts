import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

// The SDK exports this function from its React Native build, but omits it from its typings.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export interface FirebaseHandles {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export function createFirebaseHandles(
  firebaseApp: FirebaseApp,
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): FirebaseHandles {
  return {
    auth: initializeAuth(firebaseApp, { persistence }),
    // By default the SDK keeps documents that no query uses, and each page of an export sorts them all.
    db: initializeFirestore(firebaseApp, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(firebaseApp),
  };
}
