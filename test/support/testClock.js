export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** A clock for the server that runs in real time, plus whatever `advanceBy` has added. */
export const createTestClock = () => {
    let offsetMs = 0;
    return {
        now: () => new Date(Date.now() + offsetMs),
        advanceBy: (durationMs) => {
            offsetMs += durationMs;
        },
        resetOffset: () => {
            offsetMs = 0;
        },
    };
};
