/**
 * Runs its arguments as a command against fresh emulators on free loopback ports, so that tests
 * can run while `npm run dev` holds the default ports.
 */
import getPort from 'get-port';
import { quote } from 'shell-quote';

import { execWithEmulators } from './emulators';

async function main(): Promise<void> {
  const host = '127.0.0.1';
  const ports = {
    auth: await getPort({ host }),
    firestore: await getPort({ host }),
    functions: await getPort({ host }),
    hub: await getPort({ host }),
    logging: await getPort({ host }),
    eventarc: await getPort({ host }),
    tasks: await getPort({ host }),
    firestoreWebsocket: await getPort({ host }),
  };
  process.exitCode = await execWithEmulators(quote(process.argv.slice(2)), { host, ports });
}

void main();
