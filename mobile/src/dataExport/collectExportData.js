import { CLUB_RECORD_LISTS } from '../../../common/rules/export/document.js';
import {
    mergeEntries,
    mergeQuizAttempts,
    parseServerDocument,
} from '../../../common/rules/export/merge.js';
import { RECORD_TYPES } from '../../../common/rules/recordSchemas.js';
import { fetchExport } from '../api/dataExport.js';
import { selectClub, selectTargets, selectUser } from '../store/account.js';
import { selectLastSyncedAt, selectQueue, selectRecords } from '../store/logs/selectors.js';
import { findRecord, listEntries } from '../store/logs/tables.js';
import { selectPreferences } from '../store/preferences.js';
import { selectPendingAttempts } from '../store/quizAttempts.js';
import { selectActiveSessionRecord } from '../store/training/selectors.js';
import { listMissingData } from './missingData.js';

const UNKNOWN_FORMAT_MESSAGE =
    "The server sent a file that Chalkbell doesn't understand. Update the app, then try again.";

const NO_CLUB_RECORDS = Object.fromEntries(CLUB_RECORD_LISTS.map((name) => [name, []]));

const readStoredData = (state, summary) => ({
    exportedAt: new Date().toISOString(),
    missing: listMissingData(selectLastSyncedAt(state), summary),
    user: selectUser(state),
    targets: selectTargets(state),
    club: selectClub(state),
    records: {
        ...Object.fromEntries(RECORD_TYPES.map((type) => [type, selectRecords(state, type)])),
        preferences: [selectPreferences(state)],
    },
    clubRecords: summary?.newestRecords ?? NO_CLUB_RECORDS,
});

const downloadMergedData = async ({ apiClient, store }, downloadOptions) => {
    // A change that syncs during the download leaves the queue, yet can miss the server's snapshot.
    const earlierEntries = listEntries(selectQueue(store.getState()));
    const data = parseServerDocument(await fetchExport(apiClient, downloadOptions));
    if (!data) {
        throw new Error(UNKNOWN_FORMAT_MESSAGE);
    }

    const state = store.getState();
    const currentEntries = [...earlierEntries, ...listEntries(selectQueue(state))]
        .map(({ type, record }) => ({
            type,
            record: findRecord(state.logs.records, type, record.id),
        }))
        .filter(({ record }) => record);
    return { ...data, records: mergeEntries(data.records, currentEntries) };
};

/**
 * The member's ExportData: the server's snapshot with this phone's unsynced changes or, if no
 * whole snapshot arrives, what this phone holds. `summary` is the cached export summary, if any.
 */
export const collectExportData = async (member, { summary, ...downloadOptions }) => {
    const activeSession = selectActiveSessionRecord(member.store.getState());
    const quizAttempts = Object.values(selectPendingAttempts(member.store.getState()));
    const data = await downloadMergedData(member, downloadOptions).catch((error) => {
        if (!error.isOffline) {
            throw error;
        }
        return readStoredData(member.store.getState(), summary);
    });
    const lessonProgress = mergeQuizAttempts(data.clubRecords.lessonProgress, quizAttempts);
    return { ...data, activeSession, clubRecords: { ...data.clubRecords, lessonProgress } };
};
