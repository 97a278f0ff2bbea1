import { once } from 'node:events';
import express from 'express';
import pino from 'pino';
import { createApp } from '../../backend/app.js';
import { createMailbox } from '../../dev/mailbox.js';
import { createFaults } from './faults.js';
import { createMemoryModels, createTables } from './models/index.js';

const SETTINGS = {
    publicUrl: 'https://chalkbell.school.example',
    trustProxy: 0,
    allowedEmailDomains: [],
};

/**
 * The real Express app on in-memory tables, behind switchable faults.
 * Resolves with `{ url, mailbox, faults, tables, models, stop }`.
 */
export const startStandInServer = async ({ clock } = {}) => {
    const tables = createTables();
    const models = createMemoryModels(tables);
    const { addMessage, ...mailbox } = createMailbox();
    const mailer = { sendMail: async (message) => addMessage(message) };
    const logger = pino({ level: 'error' }, process.stderr);
    const { applyFault, ...faults } = createFaults(tables);

    const server = express()
        .use(applyFault, createApp({ models, mailer, logger, settings: SETTINGS, clock }))
        .listen(0, '127.0.0.1');
    // Without an idle timeout, a slow test never reuses a socket just as the server closes it.
    server.keepAliveTimeout = 0;
    await once(server, 'listening');

    const stop = async () => {
        server.close();
        server.closeAllConnections();
        await once(server, 'close');
    };
    return {
        url: `http://127.0.0.1:${server.address().port}`,
        mailbox,
        faults,
        tables,
        models,
        stop,
    };
};
