import { after, afterEach, before } from 'node:test';
import { startJourneyEnvironment } from './environment.js';

/** Call at the top of a test file. Inside tests, the result is `startJourneyEnvironment`'s. */
export const setUpJourney = (serverOptions) => {
    const journey = {};
    before(async () => Object.assign(journey, await startJourneyEnvironment(serverOptions)));
    afterEach(() => journey.closePhones?.());
    after(() => journey.stop?.());
    return journey;
};
