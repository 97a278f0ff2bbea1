import { useLayoutEffect, useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectPreferences } from '../../../src/store/preferences.js';
import { createActiveDraftStore } from '../../../src/store/training/activeDraftStore.js';
import { draftActions } from '../../../src/store/training/draftSlice.js';

/** The active session as a draft store, kept in the member's current units. */
export const useActiveDraftStore = () => {
    const store = useStore();
    const draftStore = useMemo(() => createActiveDraftStore(store), [store]);
    const units = useSelector((state) => selectPreferences(state).units);
    useLayoutEffect(() => {
        if (draftStore.getState().units !== units) {
            draftStore.dispatch(draftActions.unitsChanged(units));
        }
    }, [draftStore, units]);
    return draftStore;
};
