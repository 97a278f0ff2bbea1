import {
    NOTIFICATION_PERMISSION_KEY,
    SCHEDULED_NOTIFICATIONS_KEY,
} from '../../../dev/preview/localStorageKeys.js';
import { dragByTouch } from './touch.js';

const ACTION_TIMEOUT_MS = 20_000;

const collectErrors = (page) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack || error.message));
    page.on('console', (message) => {
        // Chromium itself logs this line for every 4xx response and every offline request.
        const isNetworkLog = message.text().startsWith('Failed to load resource');
        if (message.type() === 'error' && !isNetworkLog) {
            errors.push(message.text());
        }
    });
    return errors;
};

const createNetworkControls = (context, previewUrl) => {
    const isAppAsset = (url) => url.origin === previewUrl && !url.pathname.startsWith('/api/');
    return {
        goOffline: async () => {
            // An installed app still has its own code and fonts, so it can relaunch offline.
            await context.route(isAppAsset, async (route) =>
                route.fulfill({ response: await route.fetch() }),
            );
            await context.setOffline(true);
        },
        goOnline: async () => {
            await context.setOffline(false);
            await context.unroute(isAppAsset);
        },
    };
};

const createNotificationControls = (page) => ({
    /** Returns the pending `{ id, channel, title, body, fireAt }`, with `fireAt` in epoch ms. */
    getScheduledNotifications: () =>
        page.evaluate(
            (key) => JSON.parse(localStorage.getItem(key)) ?? [],
            SCHEDULED_NOTIFICATIONS_KEY,
        ),
    /** Acts as a visit to Settings: sets `permission`, then makes AppState emit 'active'. */
    setNotificationPermission: (permission) =>
        page.evaluate(
            ([key, value]) => {
                localStorage.setItem(key, value);
                document.dispatchEvent(new Event('visibilitychange'));
            },
            [NOTIFICATION_PERMISSION_KEY, permission],
        ),
});

const createPickerControls = (page) => {
    const confirmPicker = async (mode, value) => {
        const dialog = page.getByRole('dialog', { name: `Choose a ${mode}` });
        await dialog.locator('input').fill(value);
        await dialog.getByRole('button', { name: 'OK' }).tap();
        // A query by role stops matching once the dialog hides, before it has reported its value.
        await page.locator('dialog').waitFor({ state: 'detached' });
    };
    return {
        /** Confirms the open date picker with `date`, given as YYYY-MM-DD. */
        pickDate: (date) => confirmPicker('date', date),
        /** Confirms the open time picker with `time`, given as HH:mm. */
        pickTime: (time) => confirmPicker('time', time),
    };
};

const signIn = async (page, { email, password }) => {
    const signInButton = page.getByRole('button', { name: 'Sign in', exact: true });
    await signInButton.tap();
    await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
    await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
    await signInButton.tap();
};

/**
 * Creates a touch browser context with storage of its own. Other options (`colorScheme`,
 * `timezoneId`, `locale`, `deviceScaleFactor`…) go to Playwright's `newContext`.
 */
export const createPhone = async (browser, previewUrl, options = {}) => {
    const { width = 390, height = 844, ...contextOptions } = options;
    const context = await browser.newContext({
        viewport: { width, height },
        hasTouch: true,
        isMobile: true,
        locale: 'en-GB',
        permissions: ['clipboard-read', 'clipboard-write'],
        ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = await context.newPage();

    return {
        page,
        context,
        errors: collectErrors(page),
        launch: () => page.goto(previewUrl),
        /** Force-quits and launches again: memory is lost, storage and `page` remain. */
        relaunch: () => page.reload(),
        signIn: (credentials) => signIn(page, credentials),
        openTab: (name) => page.getByRole('tab', { name }).tap(),
        openLink: (url) => page.goto(`${previewUrl}/#link=${encodeURIComponent(url)}`),
        drag: (source, destination) => dragByTouch(page, source, destination),
        readClipboard: () => page.evaluate(() => navigator.clipboard.readText()),
        takeScreenshot: (path) => page.screenshot({ path, animations: 'disabled' }),
        close: async () => {
            await context.unrouteAll({ behavior: 'ignoreErrors' });
            await context.close();
        },
        ...createNetworkControls(context, previewUrl),
        ...createNotificationControls(page),
        ...createPickerControls(page),
    };
};
