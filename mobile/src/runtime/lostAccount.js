import { entriesQueued } from '../store/logs/reducer.js';
import { listEntries } from '../store/logs/tables.js';
import { openMemberStore } from '../store/memberStore.js';
import { RESTORE_EMAIL_ROW_KEY } from '../store/persistence/memberLayout.js';
import { createMemberStorage, listMemberIdsWithRow } from '../store/persistence/memberStorage.js';
import { draftActions } from '../store/training/draftSlice.js';

const readMemberState = async (memberStorage) => {
    const { store, close } = await openMemberStore(memberStorage);
    await close();
    return store.getState();
};

/** Resolves with whether the copy is stored. */
const copyUnsyncedLogs = async ({ logs, activeSession }, storage, memberId) => {
    const { store, flush, close } = await openMemberStore(createMemberStorage(storage, memberId));
    // The preferences record takes the member's id.
    const entries = listEntries(logs.queue).map(({ type, record }) => ({
        type,
        record: type === 'preferences' ? { ...record, id: memberId } : record,
    }));
    store.dispatch(entriesQueued(entries));
    if (activeSession) {
        store.dispatch(draftActions.draftOpened(activeSession));
    }
    const isStored = await flush();
    await close();
    return isStored;
};

/**
 * A database restore drops the accounts created after the backup, and signing up again gives a new
 * id. This moves the logs of such an account to `user`, if their email addresses match.
 * It is idempotent. Resolves with false if a write failed.
 */
export const recoverLostAccountLogs = async (storage, user) => {
    for (const formerId of await listMemberIdsWithRow(storage, RESTORE_EMAIL_ROW_KEY)) {
        const formerStorage = createMemberStorage(storage, formerId);
        if (formerId === user.id) {
            await formerStorage.removeItem(RESTORE_EMAIL_ROW_KEY);
        } else if ((await formerStorage.getItem(RESTORE_EMAIL_ROW_KEY)) === user.email) {
            if (!(await copyUnsyncedLogs(await readMemberState(formerStorage), storage, user.id))) {
                return false;
            }
            await formerStorage.removeMany(await formerStorage.getAllKeys());
        }
    }
    return true;
};
