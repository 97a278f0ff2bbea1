import { consumeLink, receiveLinks } from '../deepLinks.js';

const initialUrl = consumeLink();
const listeners = new Set();

receiveLinks((url) => listeners.forEach((listener) => listener(url)));

export const links = {
    getInitialUrl: async () => initialUrl,
    subscribe: (listener) => {
        listeners.add(listener);
        return () => {
            listeners.delete(listener);
        };
    },
};
