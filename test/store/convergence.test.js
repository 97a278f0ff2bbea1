// SCHEDULE_COUNT=10000 SCHEDULE_SEED=2 node --test test/store/convergence.test.js runs more.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick, range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { RECORD_TYPES } from '../../common/rules/recordSchemas.js';
import { selectQueueLength, selectRecords } from '../../mobile/src/store/logs/selectors.js';
import { WRITE_RETRY_DELAY_MS } from '../../mobile/src/store/persistence/rowWriter.js';
import { createScheduleSteps } from './support/scheduleSteps.js';
import { startSimulation } from './support/simulation.js';
import { createSyncModel } from './support/syncModel.js';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 100);
const SCHEDULE_SEED = Number(process.env.SCHEDULE_SEED ?? 1);
const PHONE_COUNT = 3;
const UNTIL_DONE = { index: 0, count: 500 };

const STEP_WEIGHTS = {
    createRecord: 2,
    editRecord: 6,
    deleteRecord: 1,
    editDuringSync: 3,
    deleteDuringSync: 2,
    skewClock: 2,
    advanceTime: 1,
    runSync: 6,
    forwardMessage: 2,
    dropMessage: 2,
    repeatRequest: 1,
    completeWrites: 4,
    failWrite: 1,
    restartApp: 3,
};

const FAULT_NAMES = [
    'change on a wrong clock',
    'change while in flight',
    'failed write',
    'lost request',
    'lost response',
    'repeated request',
    'restart between writes',
];

const stepArbitrary = fc.record({
    name: fc.constantFrom(
        ...Object.entries(STEP_WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
    ),
    phoneIndex: fc.nat(PHONE_COUNT - 1),
    type: fc.constantFrom(...RECORD_TYPES),
    // Mostly the same record, so that phones conflict.
    recordIndex: fc.constantFrom(0, 0, 0, 0, 1, 1, 2, 3),
    index: fc.nat(59),
    count: fc.constantFrom(0, 1, 1, 2, 3, 4, 6, UNTIL_DONE.count, UNTIL_DONE.count),
});

// Each schedule starts with three records that every phone holds.
const OPENING_STEPS = [
    ...Array(3).fill({ name: 'createRecord', phoneIndex: 0 }),
    ...range(PHONE_COUNT).map((phoneIndex) => ({ name: 'runSync', phoneIndex, ...UNTIL_DONE })),
];
const scheduleArbitrary = fc
    .noBias(
        fc.array(stepArbitrary, { minLength: OPENING_STEPS.length, maxLength: 70, size: 'max' }),
    )
    .map((steps) => steps.map((step, index) => ({ ...step, ...OPENING_STEPS[index] })));

const listPhoneRecords = (phone) =>
    RECORD_TYPES.flatMap((type) =>
        phone
            .select(selectRecords, type)
            .map(({ id, updatedAt, ...data }) => ({ type, id, updatedAt, data })),
    );

const listServerRecords = (server, user) =>
    server
        .listRecords(user)
        .filter(({ deleted }) => !deleted)
        .map((row) => pick(row, ['type', 'id', 'updatedAt', 'data']));

const checkSchedule = async (simulation, schedule, countFault) => {
    const { server, advanceTime } = simulation;
    const user = await server.createUser();
    const phones = [];
    while (phones.length < PHONE_COUNT) {
        phones.push(await simulation.openPhone({ user }));
    }
    const model = createSyncModel();
    const history = { recordKeys: [], deliveredRequests: [], versionCount: 0 };
    const run = { simulation, model, countFault, ...history };
    const stepsByPhone = phones.map((phone, index) => createScheduleSteps(run, phone, index));

    const runStep = async (step) => {
        await stepsByPhone[step.phoneIndex][step.name](step);
        await advanceTime(0);
    };
    const runOnEveryPhone = async (name) => {
        for (const phoneIndex of phones.keys()) {
            await runStep({ name, phoneIndex, ...UNTIL_DONE });
        }
    };
    const assertConverged = () => {
        const expectedRecords = model.listExpectedRecords();
        assert.deepEqual(sortBy(listServerRecords(server, user), ['id']), expectedRecords);
        for (const phone of phones) {
            assert.deepEqual(sortBy(listPhoneRecords(phone), ['id']), expectedRecords);
            assert.equal(phone.select(selectQueueLength), 0);
        }
    };

    for (const step of schedule) {
        await runStep(step);
    }
    // The first round pushes everything, and the second pulls it.
    await runOnEveryPhone('runSync');
    await runOnEveryPhone('runSync');
    assertConverged();

    await runOnEveryPhone('completeWrites');
    await advanceTime(WRITE_RETRY_DELAY_MS);
    await runOnEveryPhone('restartApp');
    assertConverged();
};

test('three phones and the server converge on the model under any schedule of faults', async (t) => {
    const faultCounts = Object.fromEntries(FAULT_NAMES.map((name) => [name, 0]));
    const countFault = (name, hasOccurred) => {
        faultCounts[name] += Number(hasOccurred);
    };
    const property = fc.asyncProperty(scheduleArbitrary, (schedule) => {
        const simulation = startSimulation({ pageSize: 2 });
        return checkSchedule(simulation, schedule, countFault).finally(simulation.stop);
    });

    await fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: SCHEDULE_SEED });

    t.diagnostic(`${SCHEDULE_COUNT} schedules: ${JSON.stringify(faultCounts)}`);
    FAULT_NAMES.forEach((name) => assert.ok(faultCounts[name] > 0, `No schedule had a ${name}`));
});
