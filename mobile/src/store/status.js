import { createSlice } from '@reduxjs/toolkit';
import { syncResponseReceived } from './logs/reducer.js';

/** Transient state of the network, sync and storage. It is never persisted. */
const statusSlice = createSlice({
    name: 'status',
    initialState: {
        isOffline: false,
        isSyncing: false,
        syncErrorMessage: null,
        // Changes that have been pulled and are not yet in the logs.
        bufferedChangeCount: 0,
        hasWriteError: false,
    },
    reducers: {
        offlineStateChanged: (status, { payload: isOffline }) => {
            status.isOffline = isOffline;
        },
        syncStarted: (status) => {
            status.isSyncing = true;
        },
        changesBuffered: (status, { payload: changeCount }) => {
            status.bufferedChangeCount = changeCount;
        },
        syncSucceeded: (status) => {
            status.isSyncing = false;
            status.syncErrorMessage = null;
        },
        syncFailed: (status, { payload: message }) => {
            status.isSyncing = false;
            status.syncErrorMessage = message;
        },
        writeSettled: (status, { payload }) => {
            status.hasWriteError = payload.hasFailed;
        },
    },
    extraReducers: (builder) => {
        builder.addCase(syncResponseReceived, (status) => {
            status.bufferedChangeCount = 0;
        });
    },
});

export const {
    offlineStateChanged,
    syncStarted,
    changesBuffered,
    syncSucceeded,
    syncFailed,
    writeSettled,
} = statusSlice.actions;
export const statusReducer = statusSlice.reducer;

export const selectIsOffline = (state) => state.status.isOffline;
export const selectHasWriteError = (state) => state.status.hasWriteError;
export const selectIsSyncing = (state) => state.status.isSyncing;
export const selectSyncErrorMessage = (state) => state.status.syncErrorMessage;
