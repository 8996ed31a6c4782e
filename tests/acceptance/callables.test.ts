import { CALLABLE_SCHEMAS } from '@varsity99/core';

import { DEMO_PROJECT_ID, getEmulatorPorts } from '../../dev/emulatorSettings';

const FUNCTIONS_URL = `http://127.0.0.1:${getEmulatorPorts().functions}/${DEMO_PROJECT_ID}/us-central1`;

/** Calls `name` without an ID token. A name that functions/src/index.ts omits gets status 404. */
async function callSignedOut(name) {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });
  const body = response.status === 401 ? await response.json() : null;
  return { name, status: response.status, errorCode: body?.error.details?.errorCode };
}

test('every callable is exported, and refuses a signed-out caller', async () => {
  for (const name of Object.keys(CALLABLE_SCHEMAS)) {
    expect(await callSignedOut(name)).toEqual({ name, status: 401, errorCode: 'signedOut' });
  }
});
