import { TOKEN_KEY } from '../localStorageKeys.js';

export const tokenVault = {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
