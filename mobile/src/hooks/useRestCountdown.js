import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

/** `{ remainingSeconds, totalSeconds }` of the running rest, or null. Derived from its end time. */
export const useRestCountdown = () => {
    const rest = useSelector((state) => state.activeSession?.rest);
    const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
    const remainingMs = rest ? rest.endsAtMs - Date.now() : 0;

    // Runs after every render, to wake at the next whole second or when the app returns.
    useEffect(() => {
        if (remainingMs <= 0) {
            return undefined;
        }
        const timer = setTimeout(forceRender, remainingMs % 1000 || 1000);
        const subscription = AppState.addEventListener('change', forceRender);
        return () => {
            clearTimeout(timer);
            subscription.remove();
        };
    });

    return remainingMs > 0
        ? { remainingSeconds: Math.ceil(remainingMs / 1000), totalSeconds: rest.seconds }
        : null;
};
