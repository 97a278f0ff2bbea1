import { createSlice } from '@reduxjs/toolkit';

/** Transient state of the network, sync and storage. It is never persisted. */
const statusSlice = createSlice({
    name: 'status',
    initialState: {
        isOffline: false,
        isSyncing: false,
        syncErrorMessage: null,
        pulledChangeCount: 0,
        hasWriteError: false,
    },
    reducers: {
        offlineStateChanged: (status, { payload: isOffline }) => {
            status.isOffline = isOffline;
        },
        syncStarted: (status) => {
            status.isSyncing = true;
        },
        changesPulled: (status, { payload: changeCount }) => {
            status.pulledChangeCount += changeCount;
        },
        syncSucceeded: (status) => {
            status.isSyncing = false;
            status.syncErrorMessage = null;
            status.pulledChangeCount = 0;
        },
        syncFailed: (status, { payload: message }) => {
            status.isSyncing = false;
            status.syncErrorMessage = message;
        },
        writeSettled: (status, { payload }) => {
            status.hasWriteError = payload.hasFailed;
        },
    },
});

export const {
    offlineStateChanged,
    syncStarted,
    changesPulled,
    syncSucceeded,
    syncFailed,
    writeSettled,
} = statusSlice.actions;
export const statusReducer = statusSlice.reducer;

export const selectIsOffline = (state) => state.status.isOffline;
export const selectHasWriteError = (state) => state.status.hasWriteError;
export const selectIsSyncing = (state) => state.status.isSyncing;
export const selectSyncErrorMessage = (state) => state.status.syncErrorMessage;
export const selectPulledChangeCount = (state) => state.status.pulledChangeCount;
