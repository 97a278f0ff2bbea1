import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { range } from 'es-toolkit';
import { addDays } from '../../common/rules/days.js';
import { buildEvent, signUpClub } from '../support/clubActivities.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const getWeeklyStart = (weekIndex, time = '15:45') =>
    `${addDays('2027-03-05', weekIndex * 7)}T${time}:00.000Z`;

const buildSeries = (eventCount, fields) =>
    buildEvent({
        startsAt: getWeeklyStart(0),
        repeatsAt: range(1, eventCount).map((weekIndex) => getWeeklyStart(weekIndex)),
        ...fields,
    });

const listField = async (api, field, query = '') =>
    (await api.get(`/events${query}`)).items.map((event) => event[field]);

/** A new club with a series of three Fridays from 5 March 2027. */
const setUpSeries = async (fields) => {
    const [{ api }] = await signUpClub(server, ['Ada']);
    await api.post('/events', buildSeries(3, fields));
    return { api, ids: await listField(api, 'id') };
};

describe('POST /events', () => {
    it('shows a new event to members, with its start in UTC', async () => {
        const [admin, member] = await signUpClub(server, ['Ada', 'Ben']);
        const input = { title: ' Open gym ', startsAt: '2027-03-05T16:45:00+01:00' };
        const { id } = await admin.api.post('/events', input);
        assert.deepEqual((await member.api.get('/events')).items, [
            {
                id,
                clubId: admin.club.id,
                title: 'Open gym',
                startsAt: '2027-03-05T15:45:00.000Z',
                location: '',
                notes: '',
                isRepeating: false,
            },
        ]);
    });

    it('creates one series from simultaneous requests that share a requestId', async () => {
        const [{ api }] = await signUpClub(server, ['Ada']);
        const body = buildSeries(3, { requestId: randomUUID() });
        await Promise.all(range(3).map(() => api.post('/events', body)));
        assert.equal((await listField(api, 'id')).length, 3);
    });

    it('keeps only the latest version when a retry changes the series', async () => {
        const requestId = randomUUID();
        const { api } = await setUpSeries({ requestId });
        await api.post('/events', buildSeries(2, { requestId, title: 'Circuits' }));
        assert.deepEqual(await listField(api, 'title'), ['Circuits', 'Circuits']);
    });

    it("never replaces another club's series that has the same requestId", async () => {
        const requestId = randomUUID();
        const { api } = await setUpSeries({ requestId, title: 'Ours' });
        await setUpSeries({ requestId, title: 'Theirs' });
        assert.deepEqual(await listField(api, 'title'), ['Ours', 'Ours', 'Ours']);
    });

    for (const [field, value] of Object.entries({
        title: '',
        startsAt: '2027-03-05T15:45',
        location: 'x'.repeat(81),
        notes: 'x'.repeat(1001),
        repeatsAt: buildSeries(54).repeatsAt,
    })) {
        it(`names an invalid ${field}`, async () => {
            const [{ api }] = await signUpClub(server, ['Ada']);
            const input = buildEvent({ [field]: value });
            const { status, body } = await api.request('POST', '/events', input);
            assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
        });
    }
});

describe('GET /events', () => {
    for (const [kind, query] of [
        ['days', '?from=2027-03-12&to=2027-03-12'],
        ['timestamps', `?from=${getWeeklyStart(1)}&to=${getWeeklyStart(1)}`],
    ]) {
        it(`takes an inclusive range of ${kind}`, async () => {
            const { api, ids } = await setUpSeries();
            assert.deepEqual(await listField(api, 'id', query), [ids[1]]);
        });
    }

    it('takes blank bounds as no bounds', async () => {
        const { api, ids } = await setUpSeries();
        assert.deepEqual(await listField(api, 'id', '?from=&to='), ids);
    });

    it('pages through events that share a start without skipping or repeating one', async () => {
        const { api } = await setUpSeries();
        await api.post('/events', buildSeries(53));
        await api.post('/events', buildSeries(53));
        const firstPage = await api.get('/events');
        const lastPage = await api.get(`/events?after=${firstPage.next}`);
        const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
        assert.deepEqual([ids.length, new Set(ids).size, lastPage.next], [109, 109, null]);
    });
});

describe('an event of a series', () => {
    it('lists the later events of its series', async () => {
        const { api, ids } = await setUpSeries();
        await api.post('/events', buildSeries(5));
        assert.deepEqual((await api.get(`/events/${ids[1]}`)).laterEvents, [
            { id: ids[2], startsAt: getWeeklyStart(2) },
        ]);
    });

    it('can be edited alone', async () => {
        const { api, ids } = await setUpSeries({ title: 'Old' });
        await api.put(`/events/${ids[1]}`, { title: 'New', startsAt: getWeeklyStart(1) });
        assert.deepEqual(await listField(api, 'title'), ['Old', 'New', 'Old']);
    });

    it('can be edited together with later events', async () => {
        const { api, ids } = await setUpSeries({ title: 'Old' });
        const starts = [getWeeklyStart(0), getWeeklyStart(1, '17:00'), getWeeklyStart(2, '17:00')];
        await api.put(`/events/${ids[1]}`, {
            title: 'New',
            startsAt: starts[1],
            laterEvents: [{ id: ids[2], startsAt: starts[2] }],
        });
        assert.deepEqual(await listField(api, 'title'), ['Old', 'New', 'New']);
        assert.deepEqual(await listField(api, 'startsAt'), starts);
    });

    it("can't reach another club's event through laterEvents", async () => {
        const { api, ids } = await setUpSeries();
        const otherClub = await setUpSeries({ title: 'Old' });
        const laterEvents = [{ id: otherClub.ids[0], startsAt: getWeeklyStart(0) }];
        await api.put(`/events/${ids[0]}`, buildEvent({ title: 'New', laterEvents }));
        assert.deepEqual(await listField(otherClub.api, 'title'), ['Old', 'Old', 'Old']);
    });

    it('can be deleted alone', async () => {
        const { api, ids } = await setUpSeries();
        await api.delete(`/events/${ids[1]}`);
        assert.deepEqual(await listField(api, 'id'), [ids[0], ids[2]]);
    });

    it('can be deleted together with later events', async () => {
        const { api, ids } = await setUpSeries();
        await api.delete(`/events/${ids[1]}?scope=following`);
        assert.deepEqual(await listField(api, 'id'), [ids[0]]);
    });
});
