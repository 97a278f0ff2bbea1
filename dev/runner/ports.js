import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

const PORT_SETTINGS = {
    api: { variable: 'PORT', defaultPort: 3000 },
    preview: { variable: 'PREVIEW_PORT', defaultPort: 5173 },
    inbox: { variable: 'INBOX_PORT', defaultPort: 8025 },
    smtp: { variable: 'SMTP_PORT', defaultPort: 2525 },
};
const MAX_PORT = 65535;

const parsePort = (variable, value) => {
    if (!/^\d+$/.test(value) || Number(value) > MAX_PORT) {
        throw new Error(`${variable} is "${value}". Set it to a port from 0 to ${MAX_PORT}.`);
    }
    return Number(value);
};

const bindPort = async (variable, port) => {
    const server = net.createServer().listen(port, LOOPBACK_HOST);
    try {
        await once(server, 'listening');
    } catch (error) {
        const cause = error.code === 'EADDRINUSE' ? 'is in use' : `can't be bound (${error.code})`;
        throw new Error(`Port ${port} ${cause}. Set ${variable} to a free port.`);
    }
    return server;
};

/**
 * Returns `{ api, preview, inbox, smtp }`, with each 0 replaced by a free port. All four are bound
 * together first, so a conflict is reported before any service starts.
 */
export const resolvePorts = async (environment) => {
    const ports = {};
    const servers = [];
    try {
        for (const [service, { variable, defaultPort }] of Object.entries(PORT_SETTINGS)) {
            const port = parsePort(variable, environment[variable] || defaultPort);
            const server = await bindPort(variable, port);
            servers.push(server);
            ports[service] = server.address().port;
        }
        return ports;
    } finally {
        servers.forEach((server) => server.close());
    }
};
