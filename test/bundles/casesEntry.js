import { BUNDLE_CASES } from './cases.js';

// A Metro bundle has no exports, so the test reads this global.
globalThis.bundleCases = BUNDLE_CASES;
