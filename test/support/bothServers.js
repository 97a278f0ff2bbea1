import { after, before, describe } from 'node:test';
import { startStandInServer } from '../standIn/standInServer.js';
import { startTestServer } from './testServer.js';

const SERVER_STARTERS = { PostgreSQL: startTestServer, 'the stand-in': startStandInServer };

/** Declares a suite once per server. `server` is filled in before the suite's first test. */
export const describeOnBothServers = (suiteName, declareTests) => {
    for (const [serverName, startServer] of Object.entries(SERVER_STARTERS)) {
        describe(`${suiteName} on ${serverName}`, () => {
            const server = {};
            before(async () => Object.assign(server, await startServer()));
            after(() => server.stop());
            declareTests(server);
        });
    }
};
