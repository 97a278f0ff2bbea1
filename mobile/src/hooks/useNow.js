import { useEffect, useReducer } from 'react';

/** The current time in epoch milliseconds. Redraws the caller every `intervalMs`. */
export const useNow = (intervalMs) => {
    const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
    useEffect(() => {
        const timer = setInterval(forceRender, intervalMs);
        return () => clearInterval(timer);
    }, [intervalMs]);
    return Date.now();
};
