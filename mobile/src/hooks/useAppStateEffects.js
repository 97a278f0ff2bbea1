import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Syncs when the app returns, and stores everything before the system can suspend it. */
export const useAppStateEffects = (runtime) => {
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (appState) => {
            focusManager.setFocused(appState === 'active');
            if (appState === 'active') {
                runtime.getSnapshot().member?.syncScheduler.syncNow();
            } else {
                runtime.flush();
            }
        });
        return () => subscription.remove();
    }, [runtime]);
};
