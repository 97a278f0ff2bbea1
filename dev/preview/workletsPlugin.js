import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { CACHE_DIRECTORY } from './directories.js';

const WORKLETS_CACHE_DIRECTORY = path.join(CACHE_DIRECTORY, 'worklets');
const WORKLETS_VERSION = createRequire(import.meta.url)(
    'react-native-worklets/package.json',
).version;

const LIBRARY_MODULE_PATTERN =
    /node_modules\/react-native-(reanimated|worklets|gesture-handler|sortables)\/.*\.js$/;
const APP_MODULE_PATTERN = /^(?!.*node_modules).*\/mobile\/.*\.js$/;
// A 'worklet' directive, or a call whose callbacks the Babel plugin converts automatically.
const WORKLET_CODE_PATTERN =
    /['"]worklet['"]|use(Animated|DerivedValue|FrameCallback)|with(Timing|Spring|Decay|Repeat)|OnUI|Gesture[.(]/;

const BABEL_OPTIONS = {
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

const transformWorklets = async (code, filename) => {
    const cacheKey = createHash('sha256')
        .update(JSON.stringify([WORKLETS_VERSION, BABEL_OPTIONS, process.env.NODE_ENV, code]))
        .digest('hex');
    const cachePath = path.join(WORKLETS_CACHE_DIRECTORY, cacheKey);
    if (existsSync(cachePath)) {
        return readFile(cachePath, 'utf8');
    }

    const { transformAsync } = await import('@babel/core');
    const result = await transformAsync(code, { ...BABEL_OPTIONS, filename });

    // The rename is atomic, so an interrupted build can't leave a truncated entry.
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    await mkdir(WORKLETS_CACHE_DIRECTORY, { recursive: true });
    await writeFile(temporaryPath, result.code);
    await rename(temporaryPath, cachePath);
    return result.code;
};

/** Runs the worklets Babel plugin, as Metro does. It dominates build time, so it is cached. */
export const createWorkletsPlugin = () => ({
    name: 'worklets',
    transform: {
        filter: { id: [LIBRARY_MODULE_PATTERN, APP_MODULE_PATTERN], code: WORKLET_CODE_PATTERN },
        handler: async (code, id) => ({ code: await transformWorklets(code, id), map: null }),
    },
});
