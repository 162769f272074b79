import {runWithBackend, type Backend} from '../support/backend';
import {findInvariantViolations, readMarketState} from '../support/invariants';

/**
 * Builds a test body that runs in a project of its own and then checks the invariants. A collision
 * waits for the emulator's lock timeout, so these tests run concurrently.
 */
export function createRaceTest(runRace: (backend: Backend) => Promise<void>) {
  return () =>
    runWithBackend(async backend => {
      await runRace(backend);
      expect(findInvariantViolations(await readMarketState(backend))).toEqual(
        [],
      );
    });
}
