import { parseInstant } from '../../support/scoringFixtures';

/** The Admin SDK computes its deadlines from `Date.now`, so call this before using `backend`. */
export function resetPhoneClock() {
  jest.spyOn(Date, 'now').mockRestore();
}

afterEach(resetPhoneClock);

/**
 * Freezes `Date.now` at `time` for the rest of the test. Once a test file has launched the app, do
 * not move the clock back by more than 24 days: WebChannel's watchdog timer overflows and spins.
 */
export function setPhoneClock(time) {
  jest.spyOn(Date, 'now').mockReturnValue(parseInstant(time));
}
