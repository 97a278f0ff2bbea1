// `npm run restored`: after a restore from a backup, makes every phone send all that it holds.
import { createLogger } from '../config/logger.js';
import { createEpochModel } from '../models/epoch.js';
import { createDatabase } from './database.js';
import { createPool } from './pool.js';

if (!process.env.DATABASE_URL) {
    process.stderr.write('Missing from the environment: DATABASE_URL.\n');
    process.exit(1);
}

const pool = createPool(process.env.DATABASE_URL, createLogger());
try {
    const epoch = await createEpochModel(createDatabase(pool)).rotateEpoch();
    process.stdout.write(`The sync epoch is now ${epoch}. Phones will resend their records.\n`);
} catch (error) {
    const { message, code } = error.cause ?? error;
    process.stderr.write(`Changing the sync epoch at DATABASE_URL failed: ${message || code}\n`);
    process.exitCode = 1;
} finally {
    await pool.end();
}
