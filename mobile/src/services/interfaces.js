import { isNil } from 'es-toolkit';

/**
 * Everything that `App` needs from its platform. The entry point builds these and passes them in.
 *
 * @typedef {object} Services
 * @property {string} apiUrl Base URL of the API, without a trailing slash.
 * @property {TokenVault} tokenVault
 * @property {Storage} storage
 * @property {Connectivity} connectivity
 * @property {Notifier} notifier
 * @property {FileSharer} fileSharer
 * @property {{ copyText: (text: string) => Promise<void> }} clipboard
 * @property {Links} links
 * @property {import('react').ComponentType<WebPageProps>} WebPage Fills its parent.
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker
 */

/**
 * @typedef {object} TokenVault
 * @property {() => Promise<string | null>} readToken
 * @property {(token: string) => Promise<void>} writeToken
 * @property {() => Promise<void>} clearToken
 */

/**
 * A subset of AsyncStorage 3. Android cannot read back a value larger than about 2 MB, and before
 * Android 12 its SQLite accepts at most 999 keys in one call.
 *
 * @typedef {object} Storage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(keys: string[]) => Promise<Record<string, string | null>>} getMany
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {(keys: string[]) => Promise<void>} removeMany
 * @property {() => Promise<string[]>} getAllKeys
 */

/**
 * @typedef {object} Connectivity
 * @property {(listener: (isConnected: boolean) => void) => () => void} subscribe Reports the
 *     current state and every change. Returns the unsubscribe function.
 */

/**
 * @typedef {object} ScheduledNotification
 * @property {string} id Replaces a pending notification that has the same id.
 * @property {'rest' | 'water' | 'event'} channel
 * @property {string} title
 * @property {string} body
 * @property {number} fireAt Epoch milliseconds. A past time is ignored.
 */

/**
 * Local notifications. `schedule` and `cancel` take effect in call order, awaited or not.
 *
 * @typedef {object} Notifier
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermission
 * @property {() => Promise<'granted' | 'denied'>} requestPermission
 * @property {(notification: ScheduledNotification) => Promise<void>} schedule
 * @property {(idPrefix: string) => Promise<void>} cancel Removes the pending and displayed
 *     notifications whose id starts with `idPrefix`; `''` removes all.
 * @property {() => Promise<void>} openSettings
 */

/**
 * @typedef {object} FileSharer
 * @property {(content: { fileName: string, chunks: Iterable<string> }) => Promise<object>} writeFile
 *     Removes earlier files, then writes `chunks` as UTF-8. Resolves to an opaque handle for
 *     `shareFile`. On failure it rejects and leaves no file.
 * @property {(file: object, options: { mimeType: string }) => Promise<'shared' | 'cancelled'>} shareFile
 *     Android also reports 'cancelled' when the chosen app returns no result, and that app may
 *     read the file later, so do not call `removeFiles` as soon as this resolves.
 * @property {() => Promise<void>} removeFiles
 */

/**
 * @typedef {object} Links
 * @property {() => Promise<string | null>} getInitialUrl The link that launched the app.
 * @property {(listener: (url: string) => void) => () => void} subscribe Reports links opened while
 *     the app runs. Returns the unsubscribe function.
 */

/**
 * @typedef {object} WebPageProps
 * @property {string} url An https URL.
 * @property {() => void} onLoadEnd Called after a load, whether it succeeded or failed.
 * @property {() => void} onError
 */

/**
 * @typedef {object} DateTimePickerProps
 * @property {boolean} isVisible
 * @property {'date' | 'time'} mode
 * @property {Date} value
 * @property {Date} [minimumDate]
 * @property {Date} [maximumDate]
 * @property {'light' | 'dark'} colorScheme
 * @property {(value: Date) => void} onConfirm
 * @property {() => void} onCancel
 */

const REQUIRED_METHODS = {
    apiUrl: [],
    tokenVault: ['readToken', 'writeToken', 'clearToken'],
    storage: ['getItem', 'getMany', 'setItem', 'removeItem', 'removeMany', 'getAllKeys'],
    connectivity: ['subscribe'],
    notifier: ['getPermission', 'requestPermission', 'schedule', 'cancel', 'openSettings'],
    fileSharer: ['writeFile', 'shareFile', 'removeFiles'],
    clipboard: ['copyText'],
    links: ['getInitialUrl', 'subscribe'],
    WebPage: [],
    DateTimePicker: [],
};

/**
 * Throws a TypeError that names every member missing from `services`.
 *
 * @param {Services} services
 */
export const assertServices = (services) => {
    const missingPaths = Object.entries(REQUIRED_METHODS).flatMap(([name, methodNames]) => {
        const service = services?.[name];
        if (isNil(service)) {
            return [name];
        }
        return methodNames
            .filter((methodName) => typeof service[methodName] !== 'function')
            .map((methodName) => `${name}.${methodName}`);
    });
    if (missingPaths.length > 0) {
        throw new TypeError(`services is missing ${missingPaths.join(', ')}`);
    }
};
