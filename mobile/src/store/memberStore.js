import { combineReducers } from '@reduxjs/toolkit';
import { accountReducer } from './account.js';
import { editorBackupsReducer } from './editorBackups.js';
import { logsReducer } from './logs/reducer.js';
import { notificationSettingsReducer } from './notificationSettings.js';
import { memberLayout } from './persistence/memberLayout.js';
import { openPersistedStore } from './persistence/openPersistedStore.js';
import { deferredPreferencesReducer } from './preferences.js';
import { quizAttemptsReducer } from './quizAttempts.js';
import { statusReducer } from './status.js';
import { draftReducer } from './training/draftSlice.js';

const memberReducer = combineReducers({
    account: accountReducer,
    activeSession: draftReducer,
    deferredPreferences: deferredPreferencesReducer,
    editorBackups: editorBackupsReducer,
    logs: logsReducer,
    notificationSettings: notificationSettingsReducer,
    quizAttempts: quizAttemptsReducer,
    status: statusReducer,
});

/** One member's state. `storage` is scoped to that member. */
export const openMemberStore = (storage) =>
    openPersistedStore({ storage, reducer: memberReducer, layout: memberLayout });
