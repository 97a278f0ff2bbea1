import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { signUpMember } from '../../../dev/apiCalls.js';
import { OUTPUT_DIRECTORY } from '../../../dev/preview/directories.js';
import { startProductionPreview } from '../../../dev/preview/server.js';
import { startTestServer } from '../../support/testServer.js';
import { launchBrowser } from './browser.js';
import { createPhone } from './phone.js';

/**
 * Starts the real server (`serverOptions` go to `startTestServer`), the built preview and Chromium.
 * It doesn't depend on node:test, so scripts can use it too. The caller must call `stop`.
 */
export const startJourneyEnvironment = async (serverOptions) => {
    if (!existsSync(OUTPUT_DIRECTORY)) {
        throw new Error('build/preview is missing. Run `npm run build:preview`.');
    }
    const browser = await launchBrowser();
    const server = await startTestServer(serverOptions).catch(async (error) => {
        await browser.close();
        throw error;
    });
    const preview = await startProductionPreview({ apiUrl: server.url });
    const phones = [];

    /** `beforeLaunch(phone)` runs before the app loads, for a fake clock or request routing. */
    const openPhone = async ({ beforeLaunch, ...phoneOptions } = {}) => {
        const phone = await createPhone(browser, preview.url, phoneOptions);
        phones.push(phone);
        await beforeLaunch?.(phone);
        await phone.launch();
        return phone;
    };

    /** Signs up an onboarded member. Without `inviteCode`, they are the admin of a new club. */
    const createMember = async ({
        password = randomUUID(),
        clubName = 'Northfield Fitness Club',
        ...memberOptions
    } = {}) => ({
        ...(await signUpMember(server, { ...memberOptions, password, clubName })),
        password,
    });

    /** Signs in as `member`, by default a new one, and resolves on the Train tab. */
    const openSignedInPhone = async ({ member, ...options } = {}) => {
        const { email, displayName, password, profile, inviteCode, clubName, ...phoneOptions } =
            options;
        member ??= await createMember({
            email,
            displayName,
            password,
            profile,
            inviteCode,
            clubName,
        });
        const phone = await openPhone(phoneOptions);
        await phone.signIn(member);
        await phone.page.getByRole('tab', { name: 'Train', selected: true }).waitFor();
        return { ...phone, member };
    };

    /** Closes every phone, then throws if any logged a console error or an uncaught exception. */
    const closePhones = async () => {
        const errors = phones.flatMap((phone) => phone.errors);
        await Promise.all(phones.splice(0).map((phone) => phone.close()));
        if (errors.length > 0) {
            throw new Error(`The app logged errors:\n${errors.join('\n')}`);
        }
    };

    const stop = async () => {
        await browser.close();
        await preview.stop();
        await server.stop();
    };

    return { server, createMember, openPhone, openSignedInPhone, closePhones, stop };
};
