import { fileURLToPath } from 'node:url';

const resolveDirectory = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

export const SOURCE_DIRECTORY = resolveDirectory('.');
export const OUTPUT_DIRECTORY = resolveDirectory('../../build/preview');
export const CACHE_DIRECTORY = resolveDirectory('../../build/cache');
