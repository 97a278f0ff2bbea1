import { useLayoutEffect, useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectPreferences } from '../../../src/store/preferences.js';
import { draftActions } from '../../../src/store/training/draftSlice.js';
import { selectActiveSession } from '../../../src/store/training/selectors.js';

// While the screen animates away after Finish, it keeps its last draft and ignores taps.
const createActiveDraftStore = (store) => {
    const getActiveSession = () => selectActiveSession(store.getState());
    let lastDraft = getActiveSession();
    return {
        subscribe: store.subscribe,
        getState: () => {
            lastDraft = getActiveSession() ?? lastDraft;
            return lastDraft;
        },
        dispatch: (action) => getActiveSession() && store.dispatch(action),
    };
};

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
