import { createServer, preview } from 'vite';
import { OUTPUT_DIRECTORY, SOURCE_DIRECTORY } from './directories.js';

// The API sends no CORS headers, so the page reaches it through its own origin.
const createServerOptions = ({ apiUrl, port }) => ({
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: { '/api/': { target: apiUrl, rewrite: (path) => path.replace('/api', '') } },
});

const describeServer = (server) => ({
    url: `http://127.0.0.1:${server.httpServer.address().port}`,
    stop: () => server.close(),
});

/** Serves the preview from source, reloading on every change. */
export const startDevelopmentPreview = async ({ apiUrl, port }) => {
    const server = await createServer({
        root: SOURCE_DIRECTORY,
        server: createServerOptions({ apiUrl, port }),
    });
    return describeServer(await server.listen());
};

/** Serves the output of `npm run build:preview` on a free port. */
export const startProductionPreview = async ({ apiUrl }) =>
    describeServer(
        await preview({
            configFile: false,
            logLevel: 'silent',
            build: { outDir: OUTPUT_DIRECTORY },
            preview: createServerOptions({ apiUrl, port: 0 }),
        }),
    );
