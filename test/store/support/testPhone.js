import { mapValues } from 'es-toolkit';
import { createAppRuntime } from '../../../mobile/src/runtime/appRuntime.js';
import { deleteRecord, saveRecord } from '../../../mobile/src/store/logs/actions.js';
import { selectRecord, selectRecords } from '../../../mobile/src/store/logs/selectors.js';
import { createFakeServices } from '../../support/fakeServices.js';
import { createDrinkChange, createSessionChange } from '../../support/syncChanges.js';

export const failWrite = () => Promise.reject(new Error('No space left on device'));

/** The app's real runtime, without screens, on fake services. */
export const createTestPhone = (apiUrl) => {
    const services = createFakeServices(apiUrl);

    const phone = {
        services,
        runtime: null,

        /** Starts the app. An earlier runtime is killed first, without a chance to write. */
        launch: () => {
            phone.getMember()?.syncScheduler.stop();
            const storage = mapValues(
                services.storage,
                (_method, name) =>
                    (...parameters) =>
                        runtime === phone.runtime
                            ? services.storage[name](...parameters)
                            : new Promise(() => {}),
            );
            const runtime = createAppRuntime({ ...services, storage });
            phone.runtime = runtime;
            return runtime.launch();
        },

        getMember: () => phone.runtime?.getSnapshot().member,
        dispatch: (action) => phone.getMember().store.dispatch(action),
        select: (selector, ...parameters) =>
            selector(phone.getMember().store.getState(), ...parameters),

        saveSession: (fields, id) =>
            phone.dispatch(saveRecord('session', createSessionChange(fields).data, id)),
        removeSession: (id) => phone.dispatch(deleteRecord('session', id)),
        getSession: (id) => phone.select(selectRecord, 'session', id),
        saveDrink: () => phone.dispatch(saveRecord('drink', createDrinkChange().data)),

        /** The sorted ids of the records of `type`. */
        listIds: (type) =>
            phone
                .select(selectRecords, type)
                .map(({ id }) => id)
                .sort(),
        listRowKeys: (pattern) =>
            [...services.storage.rows.keys()].filter((key) => pattern.test(key)),
    };
    return phone;
};
