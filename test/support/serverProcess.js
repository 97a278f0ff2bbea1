import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const SERVER_SCRIPT = new URL('../../backend/server.js', import.meta.url);

/**
 * Runs `script` in a child process until it logs a JSON line with its `url`. Rejects with its
 * standard error if it exits first. `stop(signal)` resolves with the exit code.
 */
export const startServerProcess = async (
    environment,
    { script = SERVER_SCRIPT, nodeArguments = [] } = {},
) => {
    const child = spawn(process.execPath, [...nodeArguments, fileURLToPath(script)], {
        env: { ...process.env, ...environment },
    });
    const exitCode = once(child, 'close').then(([code]) => code);
    const logEntries = [];

    const url = await new Promise((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
            const entry = JSON.parse(line);
            logEntries.push(entry);
            if (entry.url) {
                resolve(entry.url);
            }
        });
        Promise.all([exitCode, text(child.stderr)]).then(([code, errorOutput]) =>
            reject(new Error(`The server exited with code ${code}: ${errorOutput}`)),
        );
    });

    const stop = (signal = 'SIGTERM') => {
        child.kill(signal);
        return exitCode;
    };
    return { url, logEntries, stop };
};
