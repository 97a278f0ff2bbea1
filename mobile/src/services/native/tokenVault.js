import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'chalkbell.session';
const USERNAME = 'token';

/** @type {import('../interfaces.js').TokenVault} */
export const tokenVault = {
    readToken: async () => {
        const credentials = await getGenericPassword({ service: SERVICE });
        return credentials ? credentials.password : null;
    },
    writeToken: async (token) => {
        const result = await setGenericPassword(USERNAME, token, {
            service: SERVICE,
            // iOS: readable while the phone is locked, and never restored to another device.
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            // Android: a Keystore key that needs no biometric prompt.
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
        if (!result) {
            throw new Error(`The keychain did not store the token for service "${SERVICE}".`);
        }
    },
    clearToken: async () => {
        await resetGenericPassword({ service: SERVICE });
    },
};
