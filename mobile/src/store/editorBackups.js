import { createSlice, original } from '@reduxjs/toolkit';

// Fields never truncate a paste. At three bytes a character, this keeps the row under 1 MB.
const MAX_SERIALISED_LENGTH = 300_000;

/** The unsaved input of the lesson and pick editors: `{ id, collection, revision, values }` by id. */
const editorBackupsSlice = createSlice({
    name: 'editorBackups',
    initialState: {},
    reducers: {
        editorBackupSaved: (backups, { payload: backup }) => {
            const nextBackups = { ...original(backups), [backup.id]: backup };
            return JSON.stringify(nextBackups).length > MAX_SERIALISED_LENGTH
                ? backups
                : nextBackups;
        },
        editorBackupCleared: (backups, { payload: id }) => {
            delete backups[id];
        },
    },
});

export const { editorBackupSaved, editorBackupCleared } = editorBackupsSlice.actions;
export const editorBackupsReducer = editorBackupsSlice.reducer;

export const selectEditorBackups = (state) => state.editorBackups;

export const selectHasEditorBackups = (state) => Object.keys(state.editorBackups).length > 0;
