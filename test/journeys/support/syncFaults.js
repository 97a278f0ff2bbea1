const SYNC_URL = '**/api/sync';

/** Gives each pushed record of `type` an impossible date, so that the server rejects it. */
export const rejectPushes = (page, type) =>
    page.route(SYNC_URL, (route) => {
        const body = route.request().postDataJSON();
        for (const change of body.changes.filter((each) => each.type === type && each.data)) {
            change.data.date = '2027-02-30';
        }
        return route.continue({ postData: body });
    });

export const serveCaptivePortal = (page) =>
    page.route(SYNC_URL, (route) =>
        route.fulfill({ contentType: 'text/html', body: '<h1>Log in to the school Wi-Fi</h1>' }),
    );

/** Lets the first page of a history through, and never answers a request for a later one. */
export const holdLaterPages = (page) =>
    page.route(
        SYNC_URL,
        (route) => route.request().postDataJSON().cursor === 0 && route.continue(),
    );

export const clearSyncFaults = (page) => page.unroute(SYNC_URL);

/** Makes an IDBObjectStore method throw until the next relaunch. Runs in the page. */
export const breakStorageMethod = (methodName) => {
    IDBObjectStore.prototype[methodName] = () => {
        throw new Error('I/O error');
    };
};
