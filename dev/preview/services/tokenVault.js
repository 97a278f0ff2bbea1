import { TOKEN_VAULT_KEY } from '../localStorageKeys.js';

export const tokenVault = {
    readToken: async () => localStorage.getItem(TOKEN_VAULT_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_VAULT_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_VAULT_KEY),
};
