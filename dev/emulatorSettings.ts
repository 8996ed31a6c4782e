import firebaseConfig from '../firebase.json';

/** The `demo-` prefix stops the Firebase tools from contacting a real project. */
export const DEMO_PROJECT_ID = 'demo-varsity99';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

export const DEFAULT_EMULATOR_PORTS: EmulatorPorts = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};

/** Returns the ports of the emulators that this process was started with. */
export function getEmulatorPorts(): EmulatorPorts {
  const portsJson = process.env.EMULATOR_PORTS;
  return portsJson ? (JSON.parse(portsJson) as EmulatorPorts) : DEFAULT_EMULATOR_PORTS;
}
