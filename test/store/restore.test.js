import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import { promisify } from 'node:util';
import { createApiClient, pullChanges, signUpMember } from '../../dev/apiCalls.js';
import { accountReceived } from '../../mobile/src/store/account.js';
import { selectRecords } from '../../mobile/src/store/logs/selectors.js';
import { savePreferences } from '../../mobile/src/store/preferences.js';
import { selectIsSyncing } from '../../mobile/src/store/status.js';
import { selectSyncStatus } from '../../mobile/src/store/syncStatus.js';
import { startSession } from '../../mobile/src/store/training/actions.js';
import { selectActiveSession } from '../../mobile/src/store/training/selectors.js';
import { watchState } from '../../mobile/src/store/watchState.js';
import { startTestServer } from '../support/testServer.js';
import { createTestPhone } from './support/testPhone.js';

const PASSWORD = 'purple kettle moon';
const RESTORED_SCRIPT = join(import.meta.dirname, '../../backend/database/restored.js');

const runProgram = promisify(execFile);
const phones = [];
let server;
let backupDirectory;

before(async () => {
    server = await startTestServer();
    backupDirectory = await mkdtemp(join(tmpdir(), 'chalkbell-backup-'));
});
afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.runtime.close())));
after(() => Promise.all([server.stop(), rm(backupDirectory, { recursive: true })]));

/** Dumps the database, and returns a function that restores it as an operator would. */
const backUpDatabase = async () => {
    const { url } = server.database;
    const path = join(backupDirectory, 'chalkbell.dump');
    await runProgram('pg_dump', ['--format=custom', `--file=${path}`, url]);
    return async () => {
        await runProgram('pg_restore', [
            '--clean',
            '--single-transaction',
            `--dbname=${url}`,
            path,
        ]);
        const env = { ...process.env, DATABASE_URL: url };
        await runProgram(process.execPath, [RESTORED_SCRIPT], { env });
    };
};

const syncPhone = (phone) =>
    new Promise((resolve) => {
        const { store, syncScheduler } = phone.getMember();
        watchState(store, selectIsSyncing, (isSyncing) => {
            if (!isSyncing && phone.select(selectSyncStatus) === 'synced') {
                resolve();
            }
        });
        syncScheduler.syncNow();
    });

const syncUntilSignedOut = (phone) =>
    new Promise((resolve) => {
        phone.runtime.subscribe(() => phone.runtime.getSnapshot().signOutReason && resolve());
        phone.getMember().syncScheduler.syncNow();
    });

const signIn = async (phone, { email }) => {
    const body = { email, password: PASSWORD };
    await phone.runtime.signIn(await createApiClient(server.url).post('/auth/password', body));
    await syncPhone(phone);
};

const openPhone = async (member) => {
    const phone = createTestPhone(server.url);
    phones.push(phone);
    await phone.launch();
    await signIn(phone, member);
    return phone;
};

const listPhoneNames = (phone) =>
    phone
        .select(selectRecords, 'session')
        .map(({ name }) => name)
        .sort();

const listServerNames = async ({ api }) =>
    (await pullChanges(api)).changes.flatMap(({ data }) => data?.name ?? []).sort();

test('phones put back the creates, edits and deletions that a restore lost', async () => {
    const member = await signUpMember(server, { password: PASSWORD });
    const [phone, otherPhone] = [await openPhone(member), await openPhone(member)];
    const editedId = phone.saveSession({ name: 'Before edit' });
    const deletedId = phone.saveSession({ name: 'Before deletion' });
    await syncPhone(phone);
    const restoreDatabase = await backUpDatabase();
    otherPhone.saveSession({ name: 'New on other phone' });
    await syncPhone(otherPhone);
    phone.saveSession({ name: 'New' });
    phone.saveSession({ name: 'Edited' }, editedId);
    phone.removeSession(deletedId);
    await syncPhone(phone);

    await restoreDatabase();
    assert.deepEqual(await listServerNames(member), ['Before deletion', 'Before edit']);
    for (const nextPhone of [otherPhone, phone, otherPhone]) {
        await syncPhone(nextPhone);
    }

    const expectedNames = ['Edited', 'New', 'New on other phone'];
    assert.deepEqual(await listServerNames(member), expectedNames);
    assert.deepEqual(listPhoneNames(phone), expectedNames);
    assert.deepEqual(listPhoneNames(otherPhone), expectedNames);
});

test('a phone whose token the restore lost puts its records back after the next sign-in', async () => {
    const member = await signUpMember(server, { password: PASSWORD });
    const restoreDatabase = await backUpDatabase();
    const phone = await openPhone(member);
    phone.saveSession({ name: 'After backup' });
    await syncPhone(phone);

    await restoreDatabase();
    await syncUntilSignedOut(phone);
    assert.deepEqual(await listServerNames(member), []);

    await phone.launch();
    await signIn(phone, member);
    assert.deepEqual(await listServerNames(member), ['After backup']);
});

/** Signs up after a backup, runs `logData(phone)`, then restores. The phone ends signed out. */
const loseAccountInRestore = async (logData) => {
    const restoreDatabase = await backUpDatabase();
    const member = await signUpMember(server, { password: PASSWORD });
    const phone = await openPhone(member);
    phone.dispatch(accountReceived(await member.api.get('/me')));
    logData(phone);
    await syncPhone(phone);
    await restoreDatabase();
    await syncUntilSignedOut(phone);
    await phone.launch();
    return { phone, lostMember: member };
};

const signUpOnPhone = async (phone, email) => {
    const member = await signUpMember(server, { email, password: PASSWORD });
    await signIn(phone, member);
    return member;
};

const logSession = (phone) => phone.saveSession({ name: 'After backup' });

test("signing up again uploads a lost account's records", async () => {
    const { phone, lostMember } = await loseAccountInRestore(logSession);
    const member = await signUpOnPhone(phone, lostMember.email);
    assert.deepEqual(await listServerNames(member), ['After backup']);
});

test("signing up again uploads a lost account's preferences under the new id", async () => {
    const { phone, lostMember } = await loseAccountInRestore(({ dispatch }) =>
        dispatch(savePreferences({ units: 'imperial' })),
    );
    const member = await signUpOnPhone(phone, lostMember.email);
    const [{ id, data }] = (await pullChanges(member.api)).changes;
    assert.deepEqual([id, data.units], [member.user.id, 'imperial']);
});

test("signing up again resumes a lost account's active session", async () => {
    const { phone, lostMember } = await loseAccountInRestore(({ dispatch }) =>
        dispatch(startSession({ name: 'Leg day' })),
    );
    await signUpOnPhone(phone, lostMember.email);
    assert.equal(phone.select(selectActiveSession).name, 'Leg day');
});

test("signing up again removes a lost account's rows from the phone", async () => {
    const { phone, lostMember } = await loseAccountInRestore(logSession);
    await signUpOnPhone(phone, lostMember.email);
    assert.deepEqual(phone.listRowKeys(new RegExp(lostMember.user.id)), []);
});

test("another email address gets none of a lost account's records", async () => {
    const { phone } = await loseAccountInRestore(logSession);
    await signUpOnPhone(phone, 'classmate@school.example');
    assert.deepEqual(listPhoneNames(phone), []);
});
