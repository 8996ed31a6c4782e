import { DEFAULT_EMULATOR_PORTS } from '../emulatorSettings';
import { execWithEmulators } from './emulators';

async function main(): Promise<void> {
  // A phone on the same network must reach the emulators, so they listen on every interface.
  process.exitCode = await execWithEmulators('tsx dev/scripts/serveDemo.ts', {
    host: '0.0.0.0',
    ports: DEFAULT_EMULATOR_PORTS,
  });
}

void main();
