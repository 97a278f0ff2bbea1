import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { range } from 'es-toolkit';
import {
    DEFAULT_REMINDER_TIMES,
    MAX_REMINDER_TIME_COUNT,
    normalizeReminderTimes,
    planWaterReminders,
} from '../../common/rules/waterReminders.js';

process.env.TZ = 'Europe/Berlin';

// Berlin's clocks go forward in the night after this day.
const planReminders = (options) =>
    planWaterReminders({
        times: DEFAULT_REMINDER_TIMES,
        now: Date.parse('2027-03-27T12:00:00+01:00'),
        isTargetMetToday: false,
        ...options,
    });

describe('planWaterReminders', () => {
    it("starts with today's next time", () => {
        assert.equal(planReminders()[0].fireAt, Date.parse('2027-03-27T16:00:00+01:00'));
    });

    it('starts tomorrow once the target is met', () => {
        assert.equal(planReminders({ isTargetMetToday: true })[0].day, '2027-03-28');
    });

    it('keeps the local time when the clocks change', () => {
        assert.equal(
            planReminders({ times: ['08:00'] })[0].fireAt,
            Date.parse('2027-03-28T08:00:00+02:00'),
        );
    });

    it('plans 42 reminders at most', () => {
        const times = range(MAX_REMINDER_TIME_COUNT).map((index) => `20:0${index}`);
        assert.equal(planReminders({ times }).length, 42);
    });
});

describe('normalizeReminderTimes', () => {
    it('sorts times and drops duplicates', () => {
        assert.deepEqual(normalizeReminderTimes(['16:00', '08:00', '16:00']), ['08:00', '16:00']);
    });
});
