// A deep link arrives as `#link=<encoded URL>`. It is removed once read, so a reload ignores it.
const consumeLink = () => {
    const url = new URLSearchParams(window.location.hash.slice(1)).get('link');
    if (url) {
        window.history.replaceState(null, '', window.location.pathname);
    }
    return url;
};

const initialUrl = consumeLink();
const listeners = new Set();

window.addEventListener('hashchange', () => {
    const url = consumeLink();
    if (url) {
        listeners.forEach((listener) => listener(url));
    }
});

export const links = {
    getInitialUrl: async () => initialUrl,
    subscribe: (listener) => {
        listeners.add(listener);
        return () => {
            listeners.delete(listener);
        };
    },
};
