import { noop } from 'es-toolkit';
import { revokeToken } from '../api/auth.js';
import { createApiClient, setClientToken, wasSentWithCurrentToken } from '../api/client.js';
import { putPassword } from '../api/me.js';
import { deviceChanged, openDeviceStore } from '../store/deviceStore.js';
import { recoverLostAccountLogs } from './lostAccount.js';
import { openMemberRuntime } from './memberRuntime.js';

const UNSAVED_DATA_MESSAGE =
    "Your latest changes aren't saved on this phone yet. Free up some space, then try again.";
const UNWRITABLE_STORAGE_MESSAGE =
    "Chalkbell can't save to this phone. Free up some space, then try again.";

/**
 * Launch, sign-in, sign-out and account deletion. `getSnapshot()` gives
 * `{ status: 'loading' | 'failed' | 'ready', error, device, member, signOutReason }`.
 */
export const createAppRuntime = (services) => {
    const listeners = new Set();
    let snapshot = { status: 'loading', device: null, member: null };
    let lastTransition = Promise.resolve();

    // Transitions run one at a time, so that two stores never write the same rows.
    const enqueueTransition = (transition) => {
        const result = lastTransition.then(transition);
        lastTransition = result.catch(noop);
        return result;
    };

    const updateSnapshot = (changedFields) => {
        snapshot = { ...snapshot, ...changedFields };
        listeners.forEach((listener) => listener());
    };

    const saveDevice = (changedFields) => {
        snapshot.device.store.dispatch(deviceChanged(changedFields));
        return snapshot.device.flush();
    };

    const removeMember = async (member, signOutReason) => {
        if (member !== snapshot.member) {
            return;
        }
        const keepUnsynced = signOutReason !== 'deleted';
        if (keepUnsynced && !(await member.flush())) {
            throw new Error(UNSAVED_DATA_MESSAGE);
        }
        // The screens unmount here, so nothing can be logged after the last flush.
        updateSnapshot({ status: 'loading', member: null });
        try {
            await member.flush();
            await member.close();
            await member.clearStorage({ keepUnsynced });
            await Promise.allSettled([
                services.notifier.cancel(''),
                services.fileSharer.removeFiles(),
            ]);
            await services.tokenVault.clearToken();
            await saveDevice({ memberId: null });
            updateSnapshot({ status: 'ready', signOutReason });
        } catch (error) {
            updateSnapshot({ status: 'failed', error });
        }
    };

    const removeUnauthorizedMember = (member) => {
        const { isDeletionPending } = member.store.getState().account;
        return removeMember(member, isDeletionPending ? 'deleted' : 'expired');
    };

    // A password change revokes the token of requests in flight. Their 401s are no sign-out.
    const handleUnauthorized = (member, response) =>
        enqueueTransition(async () => {
            if (wasSentWithCurrentToken(member.apiClient, response)) {
                await removeUnauthorizedMember(member);
            }
        });

    const openSignedInMember = async (device) => {
        const { memberId } = device.store.getState().device;
        const token = memberId && (await services.tokenVault.readToken());
        if (!token) {
            return null;
        }
        // If the queue cannot be stored, the member stays signed in until the next 401.
        const onUnauthorized = (response) => handleUnauthorized(member, response).catch(noop);
        const member = await openMemberRuntime({ services, memberId, token, onUnauthorized });
        return member;
    };

    const openStoredState = async () => {
        // An export outlives its share sheet, since the receiving app can read it later.
        services.fileSharer.removeFiles().catch(noop);
        try {
            const device = snapshot.device ?? (await openDeviceStore(services.storage));
            updateSnapshot({ device });
            const member = snapshot.member ?? (await openSignedInMember(device));
            updateSnapshot({ status: 'ready', member });
        } catch (error) {
            updateSnapshot({ status: 'failed', error });
        }
    };

    const signIn = async ({ token, user }) => {
        if (snapshot.member) {
            return;
        }
        // A restart after the next write must not pair this token with another member's data.
        const isDeviceStored = await saveDevice({ memberId: null });
        if (!isDeviceStored || !(await recoverLostAccountLogs(services.storage, user))) {
            throw new Error(UNWRITABLE_STORAGE_MESSAGE);
        }
        await services.tokenVault.writeToken(token);
        await saveDevice({ memberId: user.id, codeRequest: null });
        await openStoredState();
    };

    const signOut = async () => {
        const { member } = snapshot;
        await enqueueTransition(() => removeMember(member, 'requested'));
        // Not awaited, so that signing out works offline. An unrevoked token expires unused.
        revokeToken(member.apiClient).catch(noop);
    };

    /** `options.successorId` names the member who takes over from a club's last admin. */
    const deleteSignedInAccount = async (options) => {
        const { member } = snapshot;
        try {
            await member.requestDeletion(options);
        } catch (error) {
            if (error.status !== 401) {
                throw error;
            }
        }
        await enqueueTransition(() => removeUnauthorizedMember(member));
    };

    const changePassword = (passwords) => {
        const { member } = snapshot;
        return enqueueTransition(async () => {
            const { token } = await putPassword(member.apiClient, passwords);
            setClientToken(member.apiClient, token);
            // The password has changed even if this fails. The next launch then asks for it.
            await services.tokenVault.writeToken(token).catch(noop);
        });
    };

    const flush = () => Promise.all([snapshot.member?.flush(), snapshot.device?.flush()]);

    const close = async () => {
        await flush();
        await Promise.all([snapshot.member?.close(), snapshot.device?.close()]);
        updateSnapshot({ status: 'loading', device: null, member: null });
    };

    const subscribe = (listener) => {
        listeners.add(listener);
        return () => listeners.delete(listener);
    };

    return {
        publicApiClient: createApiClient({ apiUrl: services.apiUrl }),
        getSnapshot: () => snapshot,
        subscribe,
        /** Opens the stored state. After a failure, call it again to retry. */
        launch: () => enqueueTransition(openStoredState),
        signIn: (credentials) => enqueueTransition(() => signIn(credentials)),
        signOut,
        changePassword,
        deleteAccount: deleteSignedInAccount,
        flush,
        /** Stores the current state, then stops syncing and writing. */
        close: () => enqueueTransition(close),
    };
};
