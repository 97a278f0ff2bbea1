const APP_LOCK_NAME = 'preview.app';
const LINK_CHANNEL_NAME = 'preview.links';

/** Reads the deep link in `#link=<encoded URL>` and removes it, so that a reload ignores it. */
export const consumeLink = () => {
    const url = new URLSearchParams(window.location.hash.slice(1)).get('link');
    window.history.replaceState(null, '', window.location.pathname);
    return url;
};

/** Marks this page as a running app until it closes, and passes it every forwarded link. */
export const receiveLinks = (listener) => {
    navigator.locks.request(APP_LOCK_NAME, { mode: 'shared' }, () => new Promise(() => {}));
    new BroadcastChannel(LINK_CHANNEL_NAME).addEventListener('message', ({ data }) =>
        listener(data),
    );
};

/**
 * A phone opens a link in the app that is already running. This does the same across tabs and
 * frames, and resolves with whether this page's link was forwarded.
 */
export const forwardLink = async () => {
    if (!window.location.hash.startsWith('#link=')) {
        return false;
    }
    const { held } = await navigator.locks.query();
    const isAppRunning = held.some(({ name }) => name === APP_LOCK_NAME);
    if (isAppRunning) {
        new BroadcastChannel(LINK_CHANNEL_NAME).postMessage(consumeLink());
    }
    return isAppRunning;
};
