import assert from 'node:assert/strict';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { buildBundle, RELEASE_API_URL, ROOT_DIRECTORY, runProgram } from './buildBundle.js';

const ENTRY_PATH = 'mobile/index.js';
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMESC_PATH = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_DIRECTORIES[process.platform],
    'hermesc',
);
const FORBIDDEN_MODULE_PATH = /^(backend|dev|test|node_modules\/(react-dom|react-native-web))\//;

for (const platform of ['ios', 'android']) {
    describe(`the ${platform} release bundle`, () => {
        let bundle;
        before(async () => {
            bundle = await buildBundle({ entryPath: ENTRY_PATH, platform });
        });

        test('compiles to Hermes bytecode', async (context) => {
            const bytecodePath = `${bundle.path}.hbc`;
            await runProgram(HERMESC_PATH, [
                '-emit-binary',
                '-O',
                '-w',
                '-out',
                bytecodePath,
                bundle.path,
            ]);
            const { size } = await stat(bytecodePath);
            assert.ok(size > 0);
            context.diagnostic(`${bundle.modulePaths.length} modules, ${size} bytes of bytecode`);
        });

        test('contains no server, development, test or browser module', () => {
            assert.ok(bundle.modulePaths.includes(ENTRY_PATH), 'modulePaths must be root-relative');
            assert.deepEqual(
                bundle.modulePaths.filter((modulePath) => FORBIDDEN_MODULE_PATH.test(modulePath)),
                [],
            );
        });

        test('has the configured API URL inlined', () => {
            assert.ok(bundle.code.includes(`apiUrl: "${RELEASE_API_URL}"`));
        });
    });
}

test('a release build fails when the API URL is not https', async () => {
    await assert.rejects(
        buildBundle({
            entryPath: ENTRY_PATH,
            platform: 'android',
            apiUrl: 'http://localhost:3000',
        }),
        /CHALKBELL_API_URL must be an https: URL/,
    );
});
