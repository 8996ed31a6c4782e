/** Runs inside the emulators: seeds the demo team, then serves the app until Expo exits. */
import { spawn } from 'node:child_process';

import { storeFinalLeaderboards } from '@varsity99/functions/src/leaderboards/storeFinalLeaderboards';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { DEMO_PROJECT_ID } from '../emulatorSettings';
import { runWithoutTriggers } from '../seed/backgroundTriggers';
import { seedDemoTeam } from '../seed/seedDemoTeam';
import { TEST_LOGINS } from '../seed/testLogins';

const SCHEDULE_INTERVAL_MS = 60_000;

/** The Functions emulator ignores `onSchedule`. */
function runScheduledHandler(): void {
  storeFinalLeaderboards(getFirestore(), Date.now()).catch(console.error);
}

function startExpo(): void {
  // Expo prints its QR code only when it has the terminal.
  const expo = spawn('expo', ['start', 'dev', '--offline'], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      // Without a terminal nobody can open React Native DevTools, so Expo need not download it.
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    },
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

async function main(): Promise<void> {
  initializeApp({ projectId: DEMO_PROJECT_ID });
  const { playerCode, staffCode } = await runWithoutTriggers(() =>
    seedDemoTeam({ db: getFirestore(), auth: getAuth() }, Date.now()),
  );
  console.log(`\nDemo team: player code ${playerCode}, staff code ${staffCode}. Test logins:`);
  console.table(TEST_LOGINS, ['email', 'password']);

  runScheduledHandler();
  setInterval(runScheduledHandler, SCHEDULE_INTERVAL_MS);
  startExpo();
}

void main();
