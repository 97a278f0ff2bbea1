import { memoize, omit } from 'es-toolkit';
import { createApiClient } from '../apiCalls.js';
import { queryDatabase } from '../databaseServer.js';
import { SAMPLE_MEMBERS, SAMPLE_PASSWORD, getSampleEmail } from './members.js';
import { SAMPLE_STEPS } from './steps/index.js';

const createStepContext = (server) => {
    const signIn = memoize(async (username) => {
        const credentials = { email: getSampleEmail(username), password: SAMPLE_PASSWORD };
        const { token } = await createApiClient(server.url).post('/auth/password', credentials);
        return createApiClient(server.url, token);
    });

    /** Resolves with `{ username, api, user, club, targets }`. */
    const getMember = async (username) => {
        const api = await signIn(username);
        return { username, api, ...(await api.get('/me')) };
    };
    const getAllMembers = () => Promise.all(Object.keys(SAMPLE_MEMBERS).map(getMember));

    return { server, getMember, getAllMembers };
};

/**
 * Runs the steps that this database hasn't had, through the API of `server` (`{ url, mailbox }`).
 * A failed step only warns, because the developer may have changed or deleted a sample account.
 */
export const seedSampleClub = async (server, databaseUrl) => {
    const runQuery = (text, values) => queryDatabase(databaseUrl, text, values);
    await runQuery('CREATE TABLE IF NOT EXISTS sample_steps (name text PRIMARY KEY)');
    const { rows } = await runQuery('SELECT name FROM sample_steps');
    const completedNames = rows.map(({ name }) => name);
    const context = createStepContext(server);

    for (const [name, runStep] of Object.entries(omit(SAMPLE_STEPS, completedNames))) {
        try {
            await runStep(context);
        } catch (error) {
            console.warn(`The sample club is incomplete. Step "${name}" failed: ${error.message}`);
            return;
        }
        await runQuery('INSERT INTO sample_steps (name) VALUES ($1)', [name]);
    }
};
