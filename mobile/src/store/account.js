import { createSlice, original } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import { isProfileComplete } from '../../../common/rules/accountSchemas.js';
import { syncSucceeded } from './status.js';

const accountSlice = createSlice({
    name: 'account',
    initialState: {
        user: null,
        club: null,
        targets: null,
        // A set-up step that the server knows nothing of: 'inviteCode', 'targets' or null.
        localSetupStep: null,
        isDeletionPending: false,
    },
    reducers: {
        accountReceived: (account, { payload }) => {
            // Unchanged parts keep their identity, so a background refresh redraws nothing.
            for (const key of ['user', 'club', 'targets']) {
                if (!isEqual(original(account)[key], payload[key])) {
                    account[key] = payload[key];
                }
            }
        },
        localSetupStepChanged: (account, { payload }) => {
            account.localSetupStep = payload;
        },
        deletionRequested: (account) => {
            account.isDeletionPending = true;
        },
    },
    extraReducers: (builder) => {
        // Sync is paused during a deletion request, so a later success proves the account exists.
        builder.addCase(syncSucceeded, (account) => {
            account.isDeletionPending = false;
        });
    },
});

export const { accountReceived, localSetupStepChanged, deletionRequested } = accountSlice.actions;
export const accountReducer = accountSlice.reducer;

export const selectUser = (state) => state.account.user;
export const selectClub = (state) => state.account.club;
export const selectTargets = (state) => state.account.targets;
export const selectIsAdmin = (state) =>
    Boolean(selectClub(state)) && selectUser(state).role === 'admin';

/** The first set-up step that is not done, or null. Leaving a club later does not restart set-up. */
export const selectSetupStep = ({ account: { user, club, localSetupStep } }) => {
    if (!user) {
        return 'account';
    }
    const hasProfile = isProfileComplete(user);
    if (!club && !hasProfile) {
        return 'club';
    }
    if (club && localSetupStep === 'inviteCode') {
        return 'inviteCode';
    }
    if (!user.disclaimerAccepted) {
        return 'disclaimer';
    }
    if (!hasProfile) {
        return 'profile';
    }
    return localSetupStep === 'targets' ? 'targets' : null;
};
