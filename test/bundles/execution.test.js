import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import vm from 'node:vm';
import { isEmpty } from 'es-toolkit/compat';
import { buildBundle } from './buildBundle.js';
import { BUNDLE_CASES } from './cases.js';

// npm has Hermes's compiler but not its runtime, so the bundle runs on V8. A new context has none
// of Node's globals, and these built-ins are deleted because app code must not rely on them.
const REMOVED_BUILT_INS = ['Array.prototype.toSorted', 'Object.groupBy', 'Intl.RelativeTimeFormat'];

describe('a Metro release bundle gives the same result as Node', () => {
    const context = vm.createContext({
        clearTimeout,
        console,
        navigator: { product: 'ReactNative' },
        setTimeout,
    });

    before(async () => {
        const bundle = await buildBundle({
            entryPath: 'test/bundles/casesEntry.js',
            platform: 'android',
        });
        vm.runInContext('globalThis.window = globalThis.self = globalThis', context);
        REMOVED_BUILT_INS.forEach((name) => vm.runInContext(`delete ${name}`, context));
        vm.runInContext(bundle.code, context, { filename: bundle.path });
    });

    for (const [name, runCase] of Object.entries(BUNDLE_CASES)) {
        test(name, async () => {
            const expected = await runCase();
            const actual = await context.bundleCases[name]();
            assert.ok(!isEmpty(expected), 'a case must return a non-empty string, array or object');
            // Cloning moves the value into this realm, whose prototypes deepEqual compares.
            assert.deepEqual(structuredClone(actual), expected);
        });
    }
});
