import { createSelector, createSlice } from '@reduxjs/toolkit';
import { DEFAULT_PREFERENCES, recordSchemas } from '../../../common/rules/recordSchemas.js';
import { UNITS_BY_SYSTEM } from '../../../common/rules/units.js';
import { selectUser } from './account.js';
import { saveRecord } from './logs/actions.js';
import { selectRecords } from './logs/selectors.js';
import { selectIsFirstSync } from './syncStatus.js';

// Preferences are one record, and the later version replaces the earlier one whole. So fields
// changed before the first sync has finished wait here, and are then saved over the server's.
const deferredPreferencesSlice = createSlice({
    name: 'deferredPreferences',
    initialState: null,
    reducers: {
        fieldsDeferred: (fields, { payload }) => ({ ...fields, ...payload }),
        fieldsSaved: () => null,
    },
});

const { fieldsDeferred, fieldsSaved } = deferredPreferencesSlice.actions;
export const deferredPreferencesReducer = deferredPreferencesSlice.reducer;

export const selectPreferences = createSelector(
    [
        (state) => selectRecords(state, 'preferences')[0] ?? DEFAULT_PREFERENCES,
        (state) => state.deferredPreferences,
    ],
    (preferences, deferredFields) => {
        if (!deferredFields) {
            return preferences;
        }
        const restSeconds = { ...preferences.restSeconds, ...deferredFields.restSeconds };
        return { ...preferences, ...deferredFields, restSeconds };
    },
);

/** `{ weight, volume }`: the units that the member sees and types. */
export const selectUnits = (state) => UNITS_BY_SYSTEM[selectPreferences(state).units];

export const savePreferences = (changedFields) => (dispatch, getState) => {
    const preferences = recordSchemas.preferences.parse({
        ...selectPreferences(getState()),
        ...changedFields,
    });
    if (selectIsFirstSync(getState())) {
        dispatch(fieldsDeferred(changedFields));
    } else {
        dispatch(saveRecord('preferences', preferences, selectUser(getState()).id));
    }
};

/** Does nothing until the first sync has finished. */
export const saveDeferredPreferences = (memberId) => (dispatch, getState) => {
    if (getState().deferredPreferences && !selectIsFirstSync(getState())) {
        dispatch(saveRecord('preferences', selectPreferences(getState()), memberId));
        dispatch(fieldsSaved());
    }
};
