import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';

import firebaseConfig from '../../firebase.json';
import { DEMO_PROJECT_ID, type EmulatorPorts } from '../emulatorSettings';

/** Ports of the services that the Firebase CLI starts beside the three emulators. */
export interface AuxiliaryPorts {
  hub: number;
  logging: number;
  eventarc: number;
  tasks: number;
  firestoreWebsocket: number;
}

interface EmulatorOptions {
  /** The address that the Auth, Firestore and Functions emulators listen on. */
  host: string;
  ports: EmulatorPorts & Partial<AuxiliaryPorts>;
}

function createConfig({ host, ports }: EmulatorOptions): object {
  return {
    ...firebaseConfig,
    emulators: {
      ...firebaseConfig.emulators,
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { port: ports.hub },
      logging: { port: ports.logging },
      eventarc: { port: ports.eventarc },
      tasks: { port: ports.tasks },
    },
  };
}

/** Starts the emulators, runs `shellCommand`, stops them, and returns the exit code. */
export async function execWithEmulators(
  shellCommand: string,
  options: EmulatorOptions,
): Promise<number> {
  // The CLI takes hosts and ports only from a config file, and resolves paths relative to it.
  const configPath = `firebase.${process.pid}.tmp.json`;
  writeFileSync(configPath, JSON.stringify(createConfig(options)));

  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${DEMO_PROJECT_ID}`,
      `--config=${configPath}`,
      '--log-verbosity=QUIET',
      shellCommand,
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EMULATOR_PORTS: JSON.stringify(options.ports),
        // Without this, firebase-admin probes the cloud metadata address.
        METADATA_SERVER_DETECTION: 'none',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  // The terminal sends Ctrl-C to the CLI too. This process stays until the CLI has shut down.
  process.on('SIGINT', () => undefined);
  process.on('SIGTERM', () => cli.kill('SIGTERM'));

  try {
    await once(cli, 'exit');
    return cli.exitCode ?? 1;
  } finally {
    rmSync(configPath);
  }
}
