import { setLogLevel } from 'firebase/firestore';

import { addTeardownCallback, launchApp } from './phone';
import { TcpProxy } from './TcpProxy';
import { getEmulatorPorts } from '../../../dev/emulatorSettings';
import { FakeConnectivityService } from '../../../dev/FakeConnectivityService';

/** Puts a new proxy in front of each emulator for every test of the calling file. */
export function setUpNetwork() {
  const proxies = {};
  const ports = {};
  const startedProxies = [];
  let connectivity;

  function callProxies(methodName) {
    for (const proxy of Object.values(proxies)) proxy[methodName]();
  }

  beforeEach(async () => {
    // The SDK logs each injected fault.
    setLogLevel('silent');
    connectivity = new FakeConnectivityService();
    for (const name of ['auth', 'firestore', 'functions']) {
      proxies[name] = new TcpProxy();
      startedProxies.push(proxies[name]);
      ports[name] = await proxies[name].start(getEmulatorPorts()[name]);
    }
  });
  // The app needs a connection to close its listeners on the emulator.
  addTeardownCallback(() => callProxies('restore'));
  afterAll(() => startedProxies.forEach((proxy) => proxy.stop()));

  return {
    proxies,
    launchApp: ({ services, ...options } = {}) =>
      launchApp({ ...options, ports, services: { connectivity, ...services } }),
    /** Unlike airplane mode, these faults leave the phone reporting a connection. */
    refuse: () => callProxies('refuse'),
    stall: () => callProxies('stall'),
    restore: () => callProxies('restore'),
    setAirplaneMode(isOn) {
      callProxies(isOn ? 'refuse' : 'restore');
      connectivity.setOffline(isOn);
    },
  };
}
