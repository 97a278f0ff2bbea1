import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { range } from 'es-toolkit';
import { buildEventEdit, buildNewEvent, listEventReminders } from '../../common/rules/events.js';
import { eventFormSchema, newEventSchema } from '../../common/rules/eventSchemas.js';

// The clocks go forward on 28 March 2027 and back on 31 October.
process.env.TZ = 'Europe/London';

const HOUR_MS = 60 * 60 * 1000;

const buildFormValues = (fields) => ({
    title: 'Open gym',
    location: '',
    notes: '',
    day: '2027-03-19',
    time: new Date('2027-01-08T15:45'),
    isRepeating: true,
    repeatUntil: '2027-04-02',
    includesLaterEvents: false,
    ...fields,
});

describe('buildNewEvent', () => {
    it('keeps the local time when the clocks go forward, and includes the last day', () => {
        assert.deepEqual(buildNewEvent(buildFormValues()).repeatsAt, [
            '2027-03-26T15:45:00.000Z',
            '2027-04-02T14:45:00.000Z',
        ]);
    });

    it('keeps the local time when the clocks go back', () => {
        const values = buildFormValues({ day: '2027-10-29', repeatUntil: '2027-11-11' });
        const { startsAt, repeatsAt } = buildNewEvent(values);
        assert.deepEqual(
            [startsAt, ...repeatsAt],
            ['2027-10-29T14:45:00.000Z', '2027-11-05T15:45:00.000Z'],
        );
    });

    it('ignores the last day of an event that does not repeat', () => {
        assert.deepEqual(buildNewEvent(buildFormValues({ isRepeating: false })).repeatsAt, []);
    });
});

describe('eventFormSchema', () => {
    it('allows no series that the server would refuse', () => {
        const values = eventFormSchema.parse(buildFormValues({ repeatUntil: '2028-03-23' }));
        assert.equal(newEventSchema.parse(buildNewEvent(values)).repeatsAt.length, 52);
    });

    for (const [repeatUntil, expectedMessage] of [
        ['2027-03-25', /at least a week/],
        ['2028-03-24', /up to a year/],
    ]) {
        it(`refuses to repeat from 2027-03-19 until ${repeatUntil}`, () => {
            const { error } = eventFormSchema.safeParse(buildFormValues({ repeatUntil }));
            assert.match(error.issues[0].message, expectedMessage);
        });
    }
});

describe('buildEventEdit', () => {
    const event = {
        startsAt: '2027-03-19T15:45:00.000Z',
        laterEvents: [{ id: 'later', startsAt: '2027-03-26T15:45:00.000Z' }],
    };

    it('moves later events by the same number of days, to the same local time', () => {
        const values = buildFormValues({ day: '2027-03-22', includesLaterEvents: true });
        assert.deepEqual(buildEventEdit(event, values).laterEvents, [
            { id: 'later', startsAt: '2027-03-29T14:45:00.000Z' },
        ]);
    });

    it('leaves later events alone by default', () => {
        assert.deepEqual(buildEventEdit(event, buildFormValues()).laterEvents, []);
    });
});

describe('listEventReminders', () => {
    const now = Date.parse('2027-01-08T12:00:00Z');
    const listFireTimes = (hoursUntilStarts) => {
        const events = hoursUntilStarts.map((hourCount) => ({
            startsAt: new Date(now + hourCount * HOUR_MS).toISOString(),
        }));
        return listEventReminders(events, now).map(({ fireAt }) => (fireAt - now) / HOUR_MS);
    };

    it('fires an hour before each event that is more than an hour away', () => {
        assert.deepEqual(listFireTimes([-1, 0.5, 3]), [2]);
    });

    it('keeps the 15 soonest', () => {
        assert.deepEqual(listFireTimes(range(0, 40)), range(1, 16));
    });
});
