import { execFile } from 'node:child_process';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const RELEASE_API_URL = 'https://chalkbell.example.org';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');

export const runProgram = promisify(execFile);

/**
 * Builds a release bundle as Gradle and Xcode do: from mobile/, unminified, with no `--config`.
 * `entryPath` and the returned `modulePaths` are relative to the repository root.
 */
export const buildBundle = async ({ entryPath, platform, apiUrl = RELEASE_API_URL }) => {
    const bundleName = `${path.basename(entryPath, '.js')}.${platform}.bundle`;
    const bundlePath = path.join(OUTPUT_DIRECTORY, bundleName);
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await runProgram(
        process.execPath,
        [
            CLI_PATH,
            'bundle',
            '--dev=false',
            '--minify=false',
            `--platform=${platform}`,
            `--entry-file=${path.join(ROOT_DIRECTORY, entryPath)}`,
            `--bundle-output=${bundlePath}`,
            `--sourcemap-output=${bundlePath}.map`,
        ],
        {
            cwd: path.join(ROOT_DIRECTORY, 'mobile'),
            env: { ...process.env, CHALKBELL_API_URL: apiUrl },
        },
    );
    const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    return {
        path: bundlePath,
        code: await readFile(bundlePath, 'utf8'),
        modulePaths: sources.map((source) => path.relative(ROOT_DIRECTORY, source)),
    };
};
