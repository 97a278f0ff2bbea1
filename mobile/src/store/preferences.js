import { DEFAULT_PREFERENCES } from '../../../common/rules/recordSchemas.js';
import { UNITS_BY_SYSTEM } from '../../../common/rules/units.js';
import { selectUser } from './account.js';
import { saveRecord } from './logs/actions.js';
import { selectRecords } from './logs/selectors.js';

export const selectPreferences = (state) =>
    selectRecords(state, 'preferences')[0] ?? DEFAULT_PREFERENCES;

/** `{ weight, volume }`: the units that the member sees and types. */
export const selectUnits = (state) => UNITS_BY_SYSTEM[selectPreferences(state).units];

export const savePreferences = (changedFields) => (dispatch, getState) => {
    const preferences = { ...selectPreferences(getState()), ...changedFields };
    dispatch(saveRecord('preferences', preferences, selectUser(getState()).id));
};
