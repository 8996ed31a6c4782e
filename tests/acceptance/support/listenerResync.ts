import { doc, getDocFromServer } from 'firebase/firestore';

import { reconnectListeners } from '../../../app/src/data/liveQuery';

/** Longer than most tests, and well below the timeout of a `findBy` query. */
const RESYNC_INTERVAL_MS = 20_000;

/** Rules deny this read, and the denial arrives on the stream that all listeners share. */
function isStreamResponsive(db) {
  return getDocFromServer(doc(db, 'unreadable/document')).catch(
    (error) => error.code === 'permission-denied',
  );
}

/**
 * Reopens the listeners of `db` periodically, until the returned function is called. On the
 * emulator, a listener that starts during a commit can miss that commit for good. An unresponsive
 * stream is not reopened, although the probe can make the SDK notice it.
 */
export function startListenerResync(db) {
  let isStopped = false;
  const timer = setInterval(async () => {
    if ((await isStreamResponsive(db)) && !isStopped) await reconnectListeners(db);
  }, RESYNC_INTERVAL_MS);

  return () => {
    isStopped = true;
    clearInterval(timer);
  };
}
