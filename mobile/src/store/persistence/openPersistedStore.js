import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { writeSettled } from '../status.js';
import { decodeRow } from './rowFormat.js';
import { createRowWriter } from './rowWriter.js';

const readRows = async (storage, defaultRows, validateRow) => {
    const rows = new Map(defaultRows);
    const storedKeys = (await storage.getAllKeys()).filter((key) => rows.has(key));
    const textsByKey = await storage.getMany(storedKeys);
    for (const key of storedKeys) {
        const value = decodeRow(key, textsByKey[key]);
        validateRow(key, value);
        rows.set(key, value);
    }
    return rows;
};

/**
 * Opens a Redux store that redux-persist saves as the rows of `layout`:
 * `{ toRowGroups(state), fromRows(rows), validateRow(key, value) }`.
 *
 * The rows are read before redux-persist starts, because after a failed read of its own it would
 * overwrite them with the initial state. Here a failed read rejects, and nothing is written.
 */
export const openPersistedStore = async ({ storage, reducer, layout }) => {
    const defaultRows = layout.toRowGroups(reducer(undefined, { type: 'init' })).flat();
    const storedRows = await readRows(storage, defaultRows, layout.validateRow);
    const storedState = layout.fromRows(storedRows);

    const rowWriter = createRowWriter({
        storage,
        storedRows,
        toRowGroups: layout.toRowGroups,
        onSettled: (outcome) => store.dispatch(writeSettled(outcome)),
    });
    const persistConfig = {
        key: 'root',
        blacklist: ['status'],
        timeout: 0,
        serialize: false,
        getStoredState: async () => storedState,
        // redux-persist mutates the object that it passes, so the writer gets a copy.
        storage: { setItem: (_key, state) => rowWriter.writeState({ ...state }) },
    };
    const store = configureStore({
        reducer: persistReducer(persistConfig, reducer),
        // Both development checks traverse the whole history on every action.
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
        // The default notifies listeners of a batched action just before the frame, delaying it.
        enhancers: (getDefaultEnhancers) =>
            getDefaultEnhancers({ autoBatch: { type: 'timer', timeout: 0 } }),
        devTools: false,
    });
    const persistor = await new Promise((resolve) => {
        const startedPersistor = persistStore(store, null, () => resolve(startedPersistor));
    });

    return {
        store,
        /** Resolves with whether the current state is stored. */
        flush: () => {
            persistor.flush();
            return rowWriter.flush();
        },
        /** Stops writing. Call `flush` first to keep the current state. */
        close: () => {
            persistor.pause();
            persistor.flush();
            return rowWriter.stop();
        },
    };
};
