import pino from 'pino';
import { readSettings } from '../backend/config/settings.js';
import { startService } from '../backend/service.js';
import { startMailCatcher } from './mailCatcher.js';
import { startDevelopmentPreview } from './preview/server.js';
import { ensureDatabase } from './runner/developmentDatabase.js';
import { startInbox } from './runner/inbox.js';
import { LOOPBACK_HOST, resolvePorts } from './runner/ports.js';
import { seedSampleClub } from './sampleClub/seed.js';

// Every service runs in this process, so Ctrl-C ends them all.
const startServices = async () => {
    const ports = await resolvePorts(process.env);
    const databaseUrl = await ensureDatabase(process.env.DEV_DATABASE_NAME || 'chalkbell_dev');
    const settings = readSettings({
        DATABASE_URL: databaseUrl,
        SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
        MAIL_FROM: 'Chalkbell <chalkbell@school.example>',
        PUBLIC_URL: `http://${LOOPBACK_HOST}:${ports.api}`,
        HOST: LOOPBACK_HOST,
        PORT: String(ports.api),
    });
    const mailbox = await startMailCatcher({ port: ports.smtp });
    const api = await startService({ settings, logger: pino({ level: 'warn' }) });

    await seedSampleClub({ url: api.url, mailbox }, databaseUrl);
    // The sample accounts' codes are already used, so the inbox starts empty.
    mailbox.messages.length = 0;

    const preview = await startDevelopmentPreview({ apiUrl: api.url, port: ports.preview });
    const inbox = await startInbox({ mailbox, previewUrl: preview.url, port: ports.inbox });

    console.log(`Chalkbell is running.

  Preview  ${preview.url}
  Inbox    ${inbox.url}
  API      ${api.url}
  SMTP     ${settings.smtpUrl}

The preview compiles on its first load, which takes a moment.
The sample club's logins are in dev/README.md. Press Ctrl-C to stop.`);
};

try {
    await startServices();
} catch (error) {
    console.error(error.message);
    process.exit(1);
}
