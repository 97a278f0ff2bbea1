import { useEffect, useState } from 'react';

/** True once `isSet` has been true for `delayMs` without a break. It turns false at once. */
export const useDelayedFlag = (isSet, delayMs) => {
    const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
    useEffect(() => {
        if (!isSet) {
            return undefined;
        }
        const timer = setTimeout(() => setHasDelayElapsed(true), delayMs);
        return () => {
            clearTimeout(timer);
            setHasDelayElapsed(false);
        };
    }, [isSet, delayMs]);
    return isSet && hasDelayElapsed;
};
