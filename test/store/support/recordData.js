import { createDrinkChange, createSessionChange } from '../../support/syncChanges.js';

const NUTRIENTS = { kcal: 1, proteinG: 1, carbsG: 1, fatG: 1 };
const EXERCISE_FIELDS = {
    muscleGroup: 'Back',
    equipment: 'Band',
    measure: 'time',
    archived: false,
};

const DATA_FACTORIES = {
    session: (serial) => createSessionChange({ name: `#${serial}`, exercises: [] }).data,
    routine: (serial) => ({ name: `#${serial}`, items: [] }),
    exercise: (serial) => ({ name: `#${serial}`, ...EXERCISE_FIELDS }),
    foodEntry: (grams) => ({
        date: '2027-01-07',
        meal: 'lunch',
        foodId: 'f1',
        grams,
        ...NUTRIENTS,
    }),
    drink: (ml) => createDrinkChange({ ml }).data,
    preferences: (bottleMl) => ({
        units: 'metric',
        bottleMl,
        isRestTimerOn: true,
        restSeconds: {},
    }),
};

/** Valid data for a record of `type`, different for each `serial` from 1 to 2000. */
export const createRecordData = (type, serial) => DATA_FACTORIES[type](serial);
