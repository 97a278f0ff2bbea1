import { v5 as deriveUuid } from 'uuid';
import { deleteRecord, saveRecord } from '../../../mobile/src/store/logs/actions.js';
import { selectRecord } from '../../../mobile/src/store/logs/selectors.js';
import { selectHasWriteError } from '../../../mobile/src/store/status.js';
import { DAY_MS } from '../../support/testClock.js';
import { controlNetwork, controlWrites } from './manualControls.js';
import { createRecordData } from './recordData.js';

const UNDELETABLE_TYPES = ['exercise', 'preferences'];
const WAIT_DURATIONS_MS = [1, 300, 1000, 16_000];

/**
 * What a schedule can do to one phone. Each step takes `{ type, recordIndex, index, count }`, all random.
 * `run` is `{ simulation, model, recordKeys, deliveredRequests, countFault, versionCount }`.
 */
export const createScheduleSteps = (run, phone, phoneIndex) => {
    const { simulation, model, recordKeys, deliveredRequests, countFault } = run;
    const { clock, server, advanceTime } = simulation;
    let clockOffsetMs = 0;

    const deliverRequest = (request) => {
        deliveredRequests.push(request);
        model.addArrivals(request.body.changes);
        return server.handleRequest(request);
    };
    const network = controlNetwork(phone, deliverRequest);
    const writes = controlWrites(phone);

    const isInFlight = (id) =>
        network.exchanges.some(({ request }) =>
            request.body.changes.some((sent) => sent.id === id),
        );

    /** Saves `data`, or deletes the record if it is null, on the phone's own clock. */
    const changeRecord = ({ type, id }, data) => {
        const trueTimeMs = clock.now;
        const replacedStampMs = Date.parse(phone.select(selectRecord, type, id)?.updatedAt) || 0;
        const stampMs = Math.max(trueTimeMs + clockOffsetMs, replacedStampMs + 1);
        model.addVersion({
            phoneIndex,
            type,
            id,
            updatedAt: new Date(stampMs).toISOString(),
            data,
        });
        countFault('change while in flight', isInFlight(id));
        countFault('change on a wrong clock', clockOffsetMs !== 0);

        clock.setSystemTime(trueTimeMs + clockOffsetMs);
        phone.dispatch(data ? saveRecord(type, data, id) : deleteRecord(type, id));
        clock.setSystemTime(trueTimeMs);
    };

    const saveNewVersion = (key) => {
        run.versionCount += 1;
        changeRecord(key, createRecordData(key.type, run.versionCount));
    };

    const pickVisibleKey = (keys, index) => {
        const visibleKeys = keys.filter(({ type, id }) => phone.select(selectRecord, type, id));
        return visibleKeys[index % visibleKeys.length];
    };

    const completeWrites = async ({ index, count }) => {
        // redux-persist starts a write on its next timer tick.
        await advanceTime(1);
        for (let total = 0; total < count && writes.getPendingCount() > 0; total += 1) {
            writes.completeWrite(index + total);
            await advanceTime(0);
        }
        if (writes.getPendingCount() === 0 && !phone.select(selectHasWriteError)) {
            model.markStored(phoneIndex);
        }
    };

    const editVisibleRecord = ({ recordIndex }) => {
        const key = pickVisibleKey(recordKeys, recordIndex);
        return key && saveNewVersion(key);
    };

    const deleteVisibleRecord = ({ recordIndex }) => {
        const keys = recordKeys.filter(({ type }) => !UNDELETABLE_TYPES.includes(type));
        const key = pickVisibleKey(keys, recordIndex);
        return key && changeRecord(key, null);
    };

    /** Runs a sync for up to `count` messages, leaving older ones in the network. */
    const runSync = async ({ count }) => {
        const firstIndex = network.exchanges.length;
        phone.getMember().syncScheduler.syncNow();
        await advanceTime(0);
        for (let total = 0; total < count && network.exchanges[firstIndex]; total += 1) {
            await network.forwardMessage(firstIndex);
            await advanceTime(0);
        }
    };

    const changeDuringSync = async (makeChange, step) => {
        await runSync({ count: 1 });
        makeChange(step);
        await network.forwardMessage(network.exchanges.length - 1);
    };

    return {
        createRecord: ({ type }) => {
            // Ids decide which rows are written, so they must repeat for a seed.
            const id =
                type === 'preferences'
                    ? phone.user.id
                    : deriveUuid(String(run.versionCount), deriveUuid.URL);
            recordKeys.push({ type, id });
            saveNewVersion({ type, id });
        },
        editRecord: editVisibleRecord,
        deleteRecord: deleteVisibleRecord,
        editDuringSync: (step) => changeDuringSync(editVisibleRecord, step),
        deleteDuringSync: (step) => changeDuringSync(deleteVisibleRecord, step),
        skewClock: ({ index }) => {
            clockOffsetMs = ((index % 3) - 1) * DAY_MS;
        },
        advanceTime: ({ index }) =>
            advanceTime(WAIT_DURATIONS_MS[index % WAIT_DURATIONS_MS.length]),

        forwardMessage: ({ index }) => network.forwardMessage(index),
        dropMessage: ({ index }) => {
            const exchange = network.dropMessage(index);
            countFault(exchange?.response ? 'lost response' : 'lost request', Boolean(exchange));
        },
        repeatRequest: ({ index }) => {
            const pushes = deliveredRequests.filter(({ body }) => body.changes.length > 0);
            countFault('repeated request', pushes.length > 0);
            return pushes.length > 0 && deliverRequest(pushes[index % pushes.length]);
        },
        runSync,

        completeWrites,
        failWrite: ({ index }) => {
            countFault('failed write', writes.getPendingCount() > 0);
            writes.failWrite(index);
        },
        restartApp: async (step) => {
            await completeWrites(step);
            countFault('restart between writes', writes.abandonWrites().length > 0);
            model.markRestarted(phoneIndex);
            await phone.launch();
        },
    };
};
