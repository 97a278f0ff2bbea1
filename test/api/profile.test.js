import assert from 'node:assert/strict';
import { after, afterEach, describe, it } from 'node:test';
import { SAMPLE_PROFILE, signUpMember } from '../../dev/apiCalls.js';
import { DAY_MS, createTestClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';

const YEAR = new Date().getFullYear();
const EDITED_TARGETS = { proteinG: 110, carbsG: 370, fatG: 70, waterMl: 2500 };
const JUST_ADULT = { birthYear: YEAR - 18, hadBirthday: true };

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
afterEach(clock.resetOffset);

const assertRefusedAt = ({ status, body }, path) =>
    assert.deepEqual([status, Object.keys(body.fields)], [400, [path]]);

describe('PATCH /me', () => {
    it('computes targets once the profile is complete', async () => {
        const { api } = await signUpMember(server, { profile: null });
        const { goal, ...otherFields } = SAMPLE_PROFILE;
        assert.equal((await api.patch('/me', otherFields)).targets, null);
        assert.deepEqual((await api.patch('/me', { goal })).targets, {
            kcal: 2461,
            proteinG: 96,
            carbsG: 365,
            fatG: 68,
            waterMl: 2100,
        });
    });

    it('stores height and weight unrounded', async () => {
        const { user } = await signUpMember(server, {
            profile: { heightCm: 170.18, weightKg: 61.23496995 },
        });
        assert.deepEqual([user.heightCm, user.weightKg], [170.18, 61.23496995]);
    });

    it('ignores fields that are not the member’s to set', async () => {
        const other = await signUpMember(server, { clubName: 'Other club' });
        const { api, user, targets } = await signUpMember(server);
        const body = {
            id: other.user.id,
            role: 'admin',
            clubId: other.club.id,
            email: 'new@school.example',
            targets: {},
        };
        assert.deepEqual(await api.patch('/me', body), { user, club: null, targets });
    });

    it('refuses a member who has not turned 11 yet', async () => {
        const { api } = await signUpMember(server, { profile: null });
        assertRefusedAt(await api.request('PATCH', '/me', { birthYear: YEAR - 11 }), 'birthYear');
    });

    it('refuses the goal "lose" under 18', async () => {
        const { api } = await signUpMember(server);
        assertRefusedAt(await api.request('PATCH', '/me', { goal: 'lose' }), 'goal');
    });

    it('refuses a birth year that would leave an under-18 with the goal "lose"', async () => {
        const { api } = await signUpMember(server, { profile: { ...JUST_ADULT, goal: 'lose' } });
        assertRefusedAt(await api.request('PATCH', '/me', { birthYear: YEAR - 15 }), 'goal');
    });

    it('keeps both of two simultaneous changes', async () => {
        const { api } = await signUpMember(server);
        await Promise.all([
            api.patch('/me', { weightKg: 70 }),
            api.patch('/me', { heightCm: 180 }),
        ]);
        assert.equal((await api.get('/me')).targets.kcal, 2713);
    });
});

describe('showCalories', () => {
    it('stays false under 18', async () => {
        const { user } = await signUpMember(server, { profile: { showCalories: true } });
        assert.equal(user.showCalories, false);
    });

    it('starts true for an adult, who can turn it off', async () => {
        const { api, user } = await signUpMember(server, { profile: JUST_ADULT });
        assert.equal(user.showCalories, true);
        assert.equal((await api.patch('/me', { showCalories: false })).user.showCalories, false);
    });
});

describe('hadBirthday', () => {
    it('survives other changes', async () => {
        const { api } = await signUpMember(server, { profile: JUST_ADULT });
        assert.equal((await api.patch('/me', { displayName: 'Sammy' })).user.hadBirthday, true);
    });

    it('is forgotten when the birth year changes', async () => {
        const { api } = await signUpMember(server, {
            profile: { birthYear: YEAR - 11, hadBirthday: true },
        });
        assert.equal((await api.patch('/me', { birthYear: YEAR - 18 })).user.hadBirthday, false);
    });

    it('holds only in the year it was answered', async () => {
        const password = 'purple otter jumps';
        const { api, email } = await signUpMember(server, {
            password,
            profile: { birthYear: YEAR - 17, hadBirthday: true },
        });
        clock.advanceBy(366 * DAY_MS);
        assert.equal(
            (await api.post('/auth/password', { email, password })).user.hadBirthday,
            false,
        );
    });
});

describe('PUT /me/targets', () => {
    const signUpWithEditedTargets = async (profile) => {
        const { api } = await signUpMember(server, { profile });
        return { api, targets: await api.put('/me/targets', EDITED_TARGETS) };
    };

    it('derives kcal from the macros', async () => {
        assert.deepEqual((await signUpWithEditedTargets()).targets, {
            ...EDITED_TARGETS,
            kcal: 2550,
        });
    });

    it('is kept by other settings and by saving the same profile', async () => {
        const { api, targets } = await signUpWithEditedTargets();
        assert.deepEqual(
            (await api.patch('/me', { ...SAMPLE_PROFILE, leaderboardOptOut: true })).targets,
            targets,
        );
    });

    it('is recomputed by a change of weight', async () => {
        const { api } = await signUpWithEditedTargets();
        assert.equal((await api.patch('/me', { weightKg: 62 })).targets.waterMl, 2170);
    });

    it('is recomputed when a corrected birthday answer makes the member under 18', async () => {
        const { api } = await signUpWithEditedTargets(JUST_ADULT);
        assert.equal((await api.patch('/me', { hadBirthday: false })).targets.waterMl, 2100);
    });

    it('refuses a total below maintenance under 18', async () => {
        const { api, targets } = await signUpMember(server);
        assertRefusedAt(
            await api.request('PUT', '/me/targets', { ...targets, carbsG: 300 }),
            'carbsG',
        );
    });

    it('answers 409 before the profile is complete', async () => {
        const { api } = await signUpMember(server, { profile: null });
        assert.equal((await api.request('PUT', '/me/targets', EDITED_TARGETS)).status, 409);
    });
});
