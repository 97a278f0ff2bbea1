import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { saveRecord } from '../../mobile/src/store/logs/actions.js';
import { toEntry } from '../../mobile/src/store/logs/merge.js';
import { entriesQueued } from '../../mobile/src/store/logs/reducer.js';
import { openMemberStore } from '../../mobile/src/store/memberStore.js';
import { startSession } from '../../mobile/src/store/training/actions.js';
import { generateHistory } from '../bench/history.js';
import { createFakeServices } from '../support/fakeServices.js';
import { createDrinkChange } from '../support/syncChanges.js';

const MAX_ROW_BYTES = 1_000_000;

const { storage } = createFakeServices();
let member;

// Fifty years of logs, all queued, as after a restore of the server's database.
before(async () => {
    member = await openMemberStore(storage);
    member.store.dispatch(entriesQueued(generateHistory({ scale: 10 }).map(toEntry)));
    await member.flush();
});
after(() => member.close());

const listKeysWrittenBy = async (action, t) => {
    const setItem = t.mock.method(storage, 'setItem');
    member.store.dispatch(action);
    await member.flush();
    return setItem.mock.calls.map((call) => call.arguments[0]);
};

test('no row reaches 1 MB at ten times a long history', (t) => {
    const largestBytes = Math.max(
        ...[...storage.rows.values()].map((text) => Buffer.byteLength(text)),
    );
    t.diagnostic(`The largest row has ${largestBytes} bytes`);
    assert.ok(largestBytes < MAX_ROW_BYTES);
});

test('a change to the active session writes its own row only', async (t) => {
    assert.deepEqual(await listKeysWrittenBy(startSession(), t), ['activeSession']);
});

test('a drink writes one queue row, then one record row', async (t) => {
    const keys = await listKeysWrittenBy(saveRecord('drink', createDrinkChange().data), t);
    assert.match(keys.join(), /^queue\/drink\/(\d+),records\/drink\/\1$/);
});
