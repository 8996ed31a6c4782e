import { openTab, tapControls } from './gestures';
import { launchApp } from './phone';

/** Starts the app as `account` and opens the tab `routeName`. Returns the services. */
export async function launchIntoTab(account, routeName) {
  const services = await launchApp({ account });
  await openTab(routeName);
  return services;
}

/** Starts the app as `account`, opens Settings and taps `buttonNames`. Returns the services. */
export async function launchIntoSettings(account, ...buttonNames) {
  const services = await launchApp({ account });
  await tapControls('Settings', ...buttonNames);
  return services;
}
