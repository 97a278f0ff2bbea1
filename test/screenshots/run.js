// Usage: npm run screenshots [-- scene…]
// A scene is a file in scenes/ that walks through screens and calls `capture(phone, name)` on each.
import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { startJourneyEnvironment } from '../journeys/support/environment.js';
import { captureVariants } from './capture.js';

const sceneFiles = await readdir(join(import.meta.dirname, 'scenes'));
const requestedNames = process.argv.slice(2);
const sceneNames =
    requestedNames.length > 0 ? requestedNames : sceneFiles.map((file) => basename(file, '.js'));

const environment = await startJourneyEnvironment();
const findings = [];
try {
    for (const sceneName of sceneNames) {
        const { default: playScene } = await import(`./scenes/${sceneName}.js`);
        const capture = async (phone, name) =>
            findings.push(...(await captureVariants(phone, `${sceneName}-${name}`)));
        await playScene({ ...environment, capture });
        await environment.closePhones();
        console.log(`Saved ${sceneName} to build/screenshots`);
    }
} finally {
    await environment.stop();
}

findings.forEach((finding) => console.error(finding));
console.log(`axe-core: ${findings.length} serious findings`);
process.exitCode = findings.length > 0 ? 1 : 0;
