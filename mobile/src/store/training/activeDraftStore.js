import { SHOULD_AUTOBATCH } from '@reduxjs/toolkit';
import { selectActiveSession } from './selectors.js';

/**
 * The active session of the member's `store`, as a store that takes draft actions.
 * Its own listeners run during a dispatch. The member store's run in a later task, so that the
 * rest of the app cannot delay drawing a tick or a keystroke.
 */
export const createActiveDraftStore = (store) => {
    const listeners = new Set();
    const getActiveSession = () => selectActiveSession(store.getState());
    let lastDraft = getActiveSession();

    // While the screen animates away after Finish, it keeps its last draft and ignores actions.
    const getState = () => {
        lastDraft = getActiveSession() ?? lastDraft;
        return lastDraft;
    };

    const dispatch = (action) => {
        if (getActiveSession()) {
            store.dispatch({ ...action, meta: { [SHOULD_AUTOBATCH]: true } });
            listeners.forEach((listener) => listener());
        }
    };

    const subscribe = (listener) => {
        listeners.add(listener);
        const unsubscribeFromStore = store.subscribe(listener);
        return () => {
            listeners.delete(listener);
            unsubscribeFromStore();
        };
    };

    return { getState, dispatch, subscribe };
};
