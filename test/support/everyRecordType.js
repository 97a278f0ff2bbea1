import { randomUUID } from 'node:crypto';
import { pushChanges, signUpMember } from '../../dev/apiCalls.js';
import { FOODS } from '../../common/catalog/foods.js';
import { toDay } from '../../common/rules/days.js';
import { createChange, createDrinkChange, createSessionChange, toDeletion } from './syncChanges.js';

export const SAMPLE_FOOD = FOODS.find(({ name }) => name === 'Chicken breast, cooked');

const pushEveryLogType = async ({ api, user }, date) => {
    const exercise = createChange('exercise', {
        name: 'Zoë’s sandbag lift',
        muscleGroup: 'Full body',
        equipment: 'Other',
        measure: 'weight',
    });
    const deletedSession = createSessionChange({ date, name: 'Deleted session' });
    await pushChanges(api, [
        exercise,
        deletedSession,
        toDeletion(deletedSession),
        createSessionChange({
            date,
            note: '=1+1',
            exercises: ['bench-press', exercise.id].map((exerciseId) => ({
                exerciseId,
                sets: [{ reps: 10, weightKg: 60, done: true }],
            })),
        }),
        createChange('routine', { name: 'Legs', items: [{ exerciseId: 'squat', defaultSets: 3 }] }),
        createChange('foodEntry', {
            date,
            meal: 'lunch',
            foodId: SAMPLE_FOOD.id,
            grams: 100,
            ...SAMPLE_FOOD.per100g,
        }),
        createDrinkChange({ date }),
        createDrinkChange({ date, ml: 330 }),
        { ...createChange('preferences', { bottleMl: 750 }), id: user.id },
    ]);
};

export const reportItem = ({ api }, targetType, { id }) =>
    api.post('/reports', { targetType, targetId: id, reason: 'other' });

/**
 * Signs up `admin`, who founds a club and owns a record of every kind, and `classmate`, who
 * comments on the admin's `post`. `adminOptions` go to `signUpMember`.
 */
export const createAdminWithEveryRecordType = async (server, adminOptions) => {
    const today = toDay(Date.now());
    const password = randomUUID();
    const admin = await signUpMember(server, { password, clubName: 'Lifters', ...adminOptions });
    const classmate = await signUpMember(server, {
        displayName: 'Mei Lin',
        inviteCode: admin.club.inviteCode,
    });
    const { api } = admin;
    await pushEveryLogType(admin, today);

    const post = await api.post('/posts', { body: 'Training is on Friday' });
    await api.put(`/posts/${post.id}/reaction`, { type: 'fire' });
    const comment = await api.post(`/posts/${post.id}/comments`, { body: 'Bring a bottle' });
    const reply = await classmate.api.post(`/posts/${post.id}/comments`, { body: 'See you there' });
    await reportItem(admin, 'comment', reply);
    await api.post('/reports/resolve', {
        targetType: 'comment',
        targetId: reply.id,
        state: 'kept',
    });

    const challenge = await api.post('/challenges', {
        title: 'Five sessions',
        metric: 'sessions',
        goal: 5,
        startDate: today,
        endDate: today,
    });
    await api.post(`/challenges/${challenge.id}/join`, { today });

    const [lesson] = (await api.get('/lessons')).items;
    await api.post(`/lessons/${lesson.id}/attempts`, { answers: lesson.quiz.map(() => 0) });

    return { admin: { ...admin, password }, classmate, post, comment, reply, lesson };
};
