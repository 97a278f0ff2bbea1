import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
    const executablePath = process.env.PATH.split(path.delimiter)
        .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
        .find((candidate) => existsSync(candidate));
    if (!executablePath) {
        throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH.');
    }
    return executablePath;
};

export const launchBrowser = () =>
    chromium.launch({
        executablePath: process.env.CHROMIUM_PATH || findChromium(),
        args: [
            '--disable-gpu',
            '--disable-quic',
            '--no-first-run',
            '--disable-background-networking',
            '--disable-component-update',
            '--disable-sync',
        ],
    });
