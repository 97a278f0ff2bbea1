import assert from 'node:assert/strict';
import { test } from 'node:test';
import { delay, range } from 'es-toolkit';
import { selectQueueLength } from '../../mobile/src/store/logs/selectors.js';
import { decodeRow, encodeRow } from '../../mobile/src/store/persistence/rowFormat.js';
import { WRITE_RETRY_DELAY_MS } from '../../mobile/src/store/persistence/rowWriter.js';
import { selectHasWriteError } from '../../mobile/src/store/status.js';
import { finishSession, startSession } from '../../mobile/src/store/training/actions.js';
import { selectActiveSession } from '../../mobile/src/store/training/selectors.js';
import { controlWrites } from './support/manualControls.js';
import { dropRequest, setUpSimulation } from './support/simulation.js';
import { failWrite } from './support/testPhone.js';

const simulation = setUpSimulation();

/** An offline phone whose storage holds one queued session. */
const openOfflinePhone = async () => {
    const phone = await simulation.openPhone({ transport: dropRequest });
    phone.saveSession();
    await simulation.advanceTime(0);
    return phone;
};

/** Returns the launch's error. */
const assertLaunchFailsWithoutWriting = async (phone) => {
    const rowsBefore = new Map(phone.services.storage.rows);
    await phone.launch();
    await simulation.advanceTime(60_000);
    const { status, error } = phone.runtime.getSnapshot();
    assert.equal(status, 'failed');
    assert.deepEqual(phone.services.storage.rows, rowsBefore);
    return error;
};

const READ_METHODS = { getAllKeys: 'storage', getMany: 'storage', readToken: 'tokenVault' };

for (const [methodName, serviceName] of Object.entries(READ_METHODS)) {
    test(`when ${methodName} fails, nothing is written and a retry succeeds`, async (t) => {
        const phone = await openOfflinePhone();
        const failRead = () => Promise.reject(new Error('I/O error'));
        const method = t.mock.method(phone.services[serviceName], methodName, failRead);
        await assertLaunchFailsWithoutWriting(phone);

        method.mock.restore();
        await phone.runtime.launch();
        assert.equal(phone.select(selectQueueLength), 1);
    });
}

const CORRUPT_TEXTS = {
    'truncated JSON': '{"version":1,"value":[{"id":',
    'an empty string': '',
    'no version': '[]',
    'an object for a shard': encodeRow({}),
    'a null record': encodeRow([null]),
};

for (const [name, text] of Object.entries(CORRUPT_TEXTS)) {
    test(`a row with ${name} is not overwritten`, async () => {
        const phone = await openOfflinePhone();
        phone.services.storage.rows.set(phone.listRowKeys(/queue/)[0], text);
        await assertLaunchFailsWithoutWriting(phone);
    });
}

test("a newer app's row is reported as such, and left untouched", async () => {
    const phone = await openOfflinePhone();
    phone.services.storage.rows.set(phone.listRowKeys(/queue/)[0], '{"version":99,"value":{}}');
    const error = await assertLaunchFailsWithoutWriting(phone);
    assert.equal(error.name, 'NewerStorageVersionError');
});

test('a read that takes a minute loses nothing', async (t) => {
    const phone = await openOfflinePhone();
    const { getMany } = phone.services.storage;
    const readSlowly = (keys) => delay(60_000).then(() => getMany(keys));
    t.mock.method(phone.services.storage, 'getMany', readSlowly);
    await Promise.all([phone.launch(), simulation.advanceTime(180_000)]);
    assert.equal(phone.select(selectQueueLength), 1);
});

test('a failed write is reported, and retried until it succeeds', async (t) => {
    const phone = await openOfflinePhone();
    const setItem = t.mock.method(phone.services.storage, 'setItem', failWrite);
    const drinkId = phone.saveDrink();
    await simulation.advanceTime(60_000);
    assert.equal(phone.select(selectHasWriteError), true);

    setItem.mock.restore();
    await simulation.advanceTime(WRITE_RETRY_DELAY_MS);
    assert.equal(phone.select(selectHasWriteError), false);
    await phone.launch();
    assert.deepEqual(phone.listIds('drink'), [drinkId]);
});

test('with unwritable storage, a change still reaches the server and returns from it', async (t) => {
    const phone = await simulation.openPhone();
    t.mock.method(phone.services.storage, 'setItem', failWrite);
    const drinkId = phone.saveDrink();
    await phone.sync();
    await phone.launch();
    await phone.sync();
    assert.deepEqual(phone.listIds('drink'), [drinkId]);
});

for (const writeCount of range(4)) {
    test(`a restart ${writeCount} writes into Finish leaves the session active or queued, never both`, async () => {
        const phone = await simulation.openPhone({ transport: dropRequest });
        phone.dispatch(startSession());
        await simulation.advanceTime(0);
        const writes = controlWrites(phone);
        phone.dispatch(finishSession(new Date().toISOString()));
        await simulation.advanceTime(0);
        for (const index of range(writeCount)) {
            writes.completeWrite(index);
            await simulation.advanceTime(0);
        }
        await phone.launch();

        const finishedCount = writeCount === 0 ? 0 : 1;
        assert.equal(phone.select(selectQueueLength), finishedCount);
        assert.equal(phone.listIds('session').length, finishedCount);
        assert.equal(phone.select(selectActiveSession) === null, finishedCount === 1);
    });
}

const MIGRATIONS = [(value) => [...value, 'second'], (value, rowKey) => [...value, rowKey]];

test('a row passes through each later migration in order', () => {
    assert.deepEqual(decodeRow('key', encodeRow(['first'], []), MIGRATIONS), [
        'first',
        'second',
        'key',
    ]);
});

test('a row skips the migrations that it has had', () => {
    assert.deepEqual(decodeRow('key', encodeRow([], MIGRATIONS.slice(0, 1)), MIGRATIONS), ['key']);
    assert.deepEqual(decodeRow('key', encodeRow([], MIGRATIONS), MIGRATIONS), []);
});

/** Caches a query, passes its stored row through `editRow`, restarts and reads the query again. */
const readQueryAfterRestart = async (editRow) => {
    const phone = await simulation.openPhone();
    const fetchFeed = (result) =>
        phone.getMember().queryClient.fetchQuery({ queryKey: ['feed'], queryFn: () => result });
    await fetchFeed('cached');
    await simulation.advanceTime(0);
    const { rows } = phone.services.storage;
    const [key] = phone.listRowKeys(/query/);
    rows.set(key, editRow(rows.get(key)));
    await phone.launch();
    return fetchFeed('fresh');
};

test('a cached query outlives a restart', async () => {
    assert.equal(await readQueryAfterRestart((text) => text), 'cached');
});

test('a query cached by an older app is fetched again', async () => {
    const setOlderVersion = (text) => JSON.stringify({ ...JSON.parse(text), buster: '0.9.0' });
    assert.equal(await readQueryAfterRestart(setOlderVersion), 'fresh');
});

test('a corrupt cached query is fetched again', async () => {
    assert.equal(await readQueryAfterRestart((text) => text.slice(0, 20)), 'fresh');
});
