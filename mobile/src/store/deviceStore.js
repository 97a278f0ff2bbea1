import { combineReducers, createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { openPersistedStore } from './persistence/openPersistedStore.js';
import { statusReducer } from './status.js';

const DEVICE_ROW_KEY = 'device';

const deviceSchema = z.object({
    theme: z.enum(['system', 'light', 'dark']),
    memberId: z.string().nullable(),
    // The emailed code that this phone is waiting for. It never holds a password.
    codeRequest: z
        .object({
            purpose: z.enum(['signUp', 'signIn', 'passwordReset']),
            email: z.string(),
            displayName: z.string().optional(),
            requestedAt: z.number(),
        })
        .nullable(),
});

const deviceSlice = createSlice({
    name: 'device',
    initialState: { theme: 'system', memberId: null, codeRequest: null },
    reducers: { deviceChanged: (device, { payload }) => ({ ...device, ...payload }) },
});

export const { deviceChanged } = deviceSlice.actions;

/** The state that belongs to the phone and to no member. */
export const openDeviceStore = (storage) =>
    openPersistedStore({
        storage,
        reducer: combineReducers({ device: deviceSlice.reducer, status: statusReducer }),
        layout: {
            toRowGroups: (state) => [[[DEVICE_ROW_KEY, state.device]]],
            fromRows: (rows) => ({ device: rows.get(DEVICE_ROW_KEY) }),
            validateRow: (_key, value) => deviceSchema.parse(value),
        },
    });
