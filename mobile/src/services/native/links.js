import { Linking } from 'react-native';

/** @type {import('../interfaces.js').Links} */
export const links = {
    getInitialUrl: () => Linking.getInitialURL(),
    subscribe: (listener) => {
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
        return () => subscription.remove();
    },
};
