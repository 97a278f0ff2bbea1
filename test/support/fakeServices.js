const createFakeStorage = () => {
    const rows = new Map();
    return {
        rows,
        getItem: async (key) => rows.get(key) ?? null,
        getMany: async (keys) =>
            Object.fromEntries(keys.map((key) => [key, rows.get(key) ?? null])),
        getAllKeys: async () => [...rows.keys()],
        setItem: async (key, text) => {
            rows.set(key, text);
        },
        removeItem: async (key) => {
            rows.delete(key);
        },
        removeMany: async (keys) => keys.forEach((key) => rows.delete(key)),
    };
};

const createFakeTokenVault = () => {
    let storedToken = null;
    return {
        readToken: async () => storedToken,
        writeToken: async (token) => {
            storedToken = token;
        },
        clearToken: async () => {
            storedToken = null;
        },
    };
};

const createEventSource = () => {
    const listeners = new Set();
    return {
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        emit: (value) => listeners.forEach((listener) => listener(value)),
    };
};

const createFakeNotifier = () => {
    const notifier = {
        permission: 'undetermined',
        scheduled: [],
        settingsOpenCount: 0,
        getPermission: async () => notifier.permission,
        requestPermission: async () => {
            notifier.permission = notifier.permission === 'denied' ? 'denied' : 'granted';
            return notifier.permission;
        },
        schedule: async (notification) => {
            const others = notifier.scheduled.filter(({ id }) => id !== notification.id);
            notifier.scheduled = [...others, notification];
        },
        cancel: async (idPrefix) => {
            notifier.scheduled = notifier.scheduled.filter(({ id }) => !id.startsWith(idPrefix));
        },
        openSettings: async () => {
            notifier.settingsOpenCount += 1;
        },
    };
    return notifier;
};

const createFakeFileSharer = () => {
    const fileSharer = {
        storedFile: null,
        sharedFiles: [],
        writeFile: async ({ fileName, chunks }) => {
            fileSharer.storedFile = { fileName, text: [...chunks].join('') };
            return fileSharer.storedFile;
        },
        shareFile: async (file, { mimeType }) => {
            fileSharer.sharedFiles.push({ ...file, mimeType });
            return 'shared';
        },
        removeFiles: async () => {
            fileSharer.storedFile = null;
        },
    };
    return fileSharer;
};

const createFakeClipboard = () => {
    const copiedTexts = [];
    return { copiedTexts, copyText: (text) => copiedTexts.push(text) };
};

/** One phone's services, in memory. Reuse the object to simulate a restart of the app. */
export const createFakeServices = (apiUrl) => ({
    apiUrl,
    storage: createFakeStorage(),
    tokenVault: createFakeTokenVault(),
    connectivity: createEventSource(),
    notifier: createFakeNotifier(),
    fileSharer: createFakeFileSharer(),
    clipboard: createFakeClipboard(),
    links: { ...createEventSource(), getInitialUrl: async () => null },
    // A test finds these two by type, and calls their props.
    WebPage: () => null,
    DateTimePicker: () => null,
});
