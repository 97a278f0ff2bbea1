import { createLogger } from './config/logger.js';
import { readSettings } from './config/settings.js';
import { startService } from './service.js';

try {
    const logger = createLogger();
    const service = await startService({ settings: readSettings(process.env), logger });
    process.on('SIGINT', service.stop);
    process.on('SIGTERM', service.stop);
    logger.info({ url: service.url }, 'Chalkbell is listening');
} catch (error) {
    process.stderr.write(`Chalkbell can't start. ${error.message}\n`);
    process.exit(1);
}
