import { noop } from 'es-toolkit';
import { revokeToken } from '../api/auth.js';
import { createApiClient } from '../api/client.js';
import { deleteAccount } from '../api/me.js';
import { deletionRequested } from '../store/account.js';
import { deviceChanged, openDeviceStore } from '../store/deviceStore.js';
import { openMemberRuntime } from './memberRuntime.js';

const UNSAVED_DATA_MESSAGE =
    "Your latest changes aren't saved on this phone yet. Free up some space, then try again.";

/**
 * Launch, sign-in, sign-out and account deletion. `getSnapshot()` gives
 * `{ status: 'loading' | 'failed' | 'ready', error, device, member, signOutReason }`.
 */
export const createAppRuntime = (services) => {
    const listeners = new Set();
    let snapshot = { status: 'loading', device: null, member: null };
    let pendingSignOut = null;

    const updateSnapshot = (changedFields) => {
        snapshot = { ...snapshot, ...changedFields };
        listeners.forEach((listener) => listener());
    };

    const saveMemberId = (memberId) => {
        snapshot.device.store.dispatch(deviceChanged({ memberId, codeRequest: null }));
        return snapshot.device.flush();
    };

    const removeMember = async (member, signOutReason) => {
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
            await services.tokenVault.clearToken();
            await saveMemberId(null);
            await Promise.allSettled([
                services.notifier.cancel(''),
                services.fileSharer.removeFiles(),
            ]);
            updateSnapshot({ status: 'ready', signOutReason });
        } catch (error) {
            updateSnapshot({ status: 'failed', error });
        }
    };

    const removeMemberOnce = async (member, signOutReason) => {
        if (member === snapshot.member) {
            pendingSignOut ??= removeMember(member, signOutReason).finally(() => {
                pendingSignOut = null;
            });
        }
        await pendingSignOut;
    };

    const handleUnauthorized = (member) => {
        const { isDeletionPending } = member.store.getState().account;
        // If the queue cannot be stored, the member stays signed in until the next 401.
        removeMemberOnce(member, isDeletionPending ? 'deleted' : 'expired').catch(noop);
    };

    const openSignedInMember = async (device) => {
        const { memberId } = device.store.getState().device;
        const token = memberId && (await services.tokenVault.readToken());
        if (!token) {
            return null;
        }
        const onUnauthorized = () => handleUnauthorized(member);
        const member = await openMemberRuntime({ services, memberId, token, onUnauthorized });
        return member;
    };

    /** Opens the stored state. After a failure, call it again to retry. */
    const launch = async () => {
        try {
            updateSnapshot({
                device: snapshot.device ?? (await openDeviceStore(services.storage)),
            });
            updateSnapshot({ status: 'ready', member: await openSignedInMember(snapshot.device) });
        } catch (error) {
            updateSnapshot({ status: 'failed', error });
        }
    };

    const signIn = async ({ token, user }) => {
        // A restart between the two writes must not pair this token with another member's data.
        if (snapshot.device.store.getState().device.memberId) {
            await saveMemberId(null);
        }
        await services.tokenVault.writeToken(token);
        await saveMemberId(user.id);
        await launch();
    };

    const signOut = async () => {
        const { member } = snapshot;
        await removeMemberOnce(member, 'requested');
        // Not awaited, so that signing out works offline. An unrevoked token expires unused.
        revokeToken(member.apiClient).catch(noop);
    };

    const deleteSignedInAccount = async () => {
        const { member } = snapshot;
        member.syncScheduler.stop();
        member.store.dispatch(deletionRequested());
        await member.flush();
        try {
            await deleteAccount(member.apiClient);
        } catch (error) {
            if (error.status !== 401) {
                member.syncScheduler.start();
                throw error;
            }
        }
        await removeMemberOnce(member, 'deleted');
    };

    const subscribe = (listener) => {
        listeners.add(listener);
        return () => listeners.delete(listener);
    };

    return {
        publicApiClient: createApiClient({ apiUrl: services.apiUrl }),
        getSnapshot: () => snapshot,
        subscribe,
        launch,
        signIn,
        signOut,
        deleteAccount: deleteSignedInAccount,
        flush: () => Promise.all([snapshot.member?.flush(), snapshot.device?.flush()]),
        close: () => Promise.all([snapshot.member?.close(), snapshot.device?.close()]),
    };
};
