import { DEMO_PROJECT_ID } from '../../../dev/emulatorSettings';
import { connectBackend } from '../../support/backend';

export const backend = connectBackend(DEMO_PROJECT_ID);

/** Returns the seeded team's `{ teamId, seasonId, playerCode, staffCode }`. */
export function getDemoTeam() {
  return JSON.parse(process.env.DEMO_TEAM);
}
