import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves the output of `npm run build:web` on a free loopback port. */
export async function serveWebBuild() {
  const server = createServer(sirv('dev/dist', { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
