import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { countRemainingDays, getChallengeStatus } from '../../common/rules/challenges.js';
import { challengeFormSchema } from '../../common/rules/challengeSchemas.js';
import { toFieldErrors } from '../../common/rules/fieldSchemas.js';

const WEEK = { startDate: '2027-01-04', endDate: '2027-01-10' };

describe('challenge dates', () => {
    it('include the first and last days', () => {
        const days = ['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-11'];
        assert.deepEqual(
            days.map((day) => getChallengeStatus(WEEK, day)),
            ['upcoming', 'current', 'current', 'past'],
        );
    });

    it('leave one day on the last day', () => {
        assert.equal(countRemainingDays(WEEK, '2027-01-10'), 1);
    });
});

describe('challengeFormSchema', () => {
    const parseForm = (fields) =>
        challengeFormSchema.safeParse({ title: 'Water', metric: 'waterDays', ...WEEK, ...fields });

    it('reads a goal typed with stray spaces', () => {
        assert.equal(parseForm({ goal: ' 7 ' }).data.goal, 7);
    });

    it('refuses more water days than the challenge lasts', () => {
        assert.deepEqual(Object.keys(toFieldErrors(parseForm({ goal: '8' }).error)), ['goal']);
    });

    it('reports reversed dates at the last day only', () => {
        const { error } = parseForm({ goal: '5', endDate: '2027-01-03' });
        assert.deepEqual(Object.keys(toFieldErrors(error)), ['endDate']);
    });
});
