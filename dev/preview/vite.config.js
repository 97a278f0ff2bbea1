import path from 'node:path';
import { defineConfig, transformWithOxc } from 'vite';
import { CACHE_DIRECTORY, OUTPUT_DIRECTORY, SOURCE_DIRECTORY } from './directories.js';
import { createWorkletsPlugin } from './workletsPlugin.js';

// `.web.js` comes first so that libraries resolve to their own browser implementations.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };

// React Native code has JSX in .js files, which Vite parses as plain JavaScript by default.
const jsxPlugin = {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
        filter: { id: { include: /\.js$/, exclude: /node_modules/ }, code: /<\/|\/>/ },
        handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
    },
};

export default defineConfig(({ mode }) => ({
    root: SOURCE_DIRECTORY,
    cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [jsxPlugin, createWorkletsPlugin()],
    define: { __DEV__: mode === 'development', global: 'globalThis' },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
        rolldownOptions: {
            resolve: { extensions },
            moduleTypes,
            plugins: [createWorkletsPlugin()],
        },
    },
    build: {
        outDir: OUTPUT_DIRECTORY,
        emptyOutDir: true,
        reportCompressedSize: false,
        chunkSizeWarningLimit: Infinity,
        rolldownOptions: {
            moduleTypes,
            checks: { moduleLevelDirective: false, bundlerTimings: false },
        },
    },
}));
