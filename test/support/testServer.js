import pino from 'pino';
import { readSettings } from '../../backend/config/settings.js';
import { startService } from '../../backend/service.js';
import { startMailCatcher } from '../../dev/mailCatcher.js';
import { createThrowawayDatabase } from './throwawayDatabase.js';

export const createTestEnvironment = ({ database, mailbox }) => ({
    DATABASE_URL: database.url,
    SMTP_URL: `smtp://127.0.0.1:${mailbox.port}`,
    MAIL_FROM: 'Chalkbell <chalkbell@school.example>',
    PUBLIC_URL: 'https://chalkbell.school.example',
    PORT: '0',
});

/**
 * The real server in this process, on a throwaway database, with mail through real SMTP.
 * Resolves with `{ url, app, pool, models, mailbox, database, stop }`.
 * `clock` is `{ now: () => Date }`, and `environment` overrides settings.
 */
export const startTestServer = async ({
    clock,
    environment,
    logger = pino({ level: 'error' }, process.stderr),
} = {}) => {
    const database = await createThrowawayDatabase();
    const mailbox = await startMailCatcher();
    const releaseResources = () => Promise.all([mailbox.stop(), database.drop()]);
    try {
        const settings = readSettings({
            ...createTestEnvironment({ database, mailbox }),
            ...environment,
        });
        const service = await startService({ settings, logger, clock });
        return { ...service, mailbox, database, stop: () => service.stop().then(releaseResources) };
    } catch (error) {
        await releaseResources();
        throw error;
    }
};
