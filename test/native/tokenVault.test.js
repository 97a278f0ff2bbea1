import { keychainModule } from './support/nativeModules.js';
import { tokenVault } from '../../mobile/src/services/native/tokenVault.js';

beforeEach(() => {
    const credentialsByService = new Map();
    keychainModule.getGenericPasswordForOptions.mockImplementation(
        async ({ service }) => credentialsByService.get(service) ?? false,
    );
    keychainModule.resetGenericPasswordForOptions.mockImplementation(async ({ service }) =>
        credentialsByService.delete(service),
    );
    keychainModule.setGenericPasswordForOptions.mockImplementation(
        async ({ service }, username, password) => {
            credentialsByService.set(service, { username, password });
            return { service };
        },
    );
});

test('reads null when no token is stored', async () => {
    expect(await tokenVault.readToken()).toBeNull();
});

test('reads back the written token', async () => {
    await tokenVault.writeToken('secret');
    expect(await tokenVault.readToken()).toBe('secret');
});

test('reads null after the token is cleared', async () => {
    await tokenVault.writeToken('secret');
    await tokenVault.clearToken();
    expect(await tokenVault.readToken()).toBeNull();
});

test('restricts the token to this device', async () => {
    await tokenVault.writeToken('secret');
    const [options] = keychainModule.setGenericPasswordForOptions.mock.lastCall;
    expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('rejects when the keychain does not store the token', async () => {
    keychainModule.setGenericPasswordForOptions.mockResolvedValue(false);
    await expect(tokenVault.writeToken('secret')).rejects.toThrow('did not store the token');
});
