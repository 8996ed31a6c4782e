import { withFunctionTriggersDisabled } from '@firebase/rules-unit-testing';

/**
 * Runs `work` while the emulator hub at FIREBASE_EMULATOR_HUB drops background triggers, those of
 * other clients included. The emulator runs triggers one at a time, so the backlog of a bulk write
 * would delay live awards for minutes.
 */
export function runWithoutTriggers<T>(work: () => Promise<T>): Promise<T> {
  return withFunctionTriggersDisabled(work);
}
