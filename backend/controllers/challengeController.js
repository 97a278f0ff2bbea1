import { randomUUID } from 'node:crypto';
import { getChallengeStatus } from '../../common/rules/challenges.js';
import {
    challengeSchema,
    joinChallengeSchema,
    newChallengeSchema,
} from '../../common/rules/challengeSchemas.js';
import { addDays, countDaysBetween } from '../../common/rules/days.js';
import { HttpError, createFieldError, createNotFoundError, parseInput } from '../errors.js';

const MAX_PAST_CHALLENGE_COUNT = 30;
// No time zone's date is further than this from UTC's.
const MAX_DAY_OFFSET = 1;
const MISSING_MESSAGE = "We couldn't find that challenge. An admin may have deleted it.";

const getUtcDay = (clock) => clock.now().toISOString().slice(0, 10);

const getCutoffDay = (clock) => addDays(getUtcDay(clock), -MAX_DAY_OFFSET);

/** The challenge as `user` sees it. Throws a 404 unless it belongs to their club. */
export const loadChallenge = async ({ models, clock }, user, challengeId) => {
    const challenge = await models.challenges.findChallenge(user, challengeId, getCutoffDay(clock));
    if (!challenge) {
        throw createNotFoundError(MISSING_MESSAGE);
    }
    return challenge;
};

export const createChallengeController = (context) => {
    const { models, clock } = context;
    return {
        listChallenges: async ({ user }, response) => {
            const items = await models.challenges.listChallenges(user, {
                cutoffDay: getCutoffDay(clock),
                maxPastCount: MAX_PAST_CHALLENGE_COUNT,
            });
            response.json({ items, next: null });
        },

        createChallenge: async ({ user, body }, response) => {
            const challengeId = await models.challenges.insertChallenge(user.clubId, {
                requestId: randomUUID(),
                ...parseInput(newChallengeSchema, body),
            });
            response.status(201).json(await loadChallenge(context, user, challengeId));
        },

        editChallenge: async ({ user, params, body }, response) => {
            const fields = parseInput(challengeSchema, body);
            await models.challenges.updateChallenge(user.clubId, params.id, fields);
            response.json(await loadChallenge(context, user, params.id));
        },

        deleteChallenge: async ({ user, params }, response) => {
            if (!(await models.challenges.deleteChallenge(user.clubId, params.id))) {
                throw createNotFoundError(MISSING_MESSAGE);
            }
            response.status(204).end();
        },

        joinChallenge: async ({ user, params, body = {} }, response) => {
            const utcDay = getUtcDay(clock);
            const { today = utcDay } = parseInput(joinChallengeSchema, body);
            if (Math.abs(countDaysBetween(utcDay, today)) > MAX_DAY_OFFSET) {
                throw createFieldError('today', "Your phone's date looks wrong. Check it first.");
            }
            const challenge = await loadChallenge(context, user, params.id);
            if (getChallengeStatus(challenge, today) === 'past') {
                throw new HttpError(409, 'This challenge has ended.');
            }
            await models.challenges.insertEntry({
                userId: user.id,
                challengeId: challenge.id,
                now: clock.now(),
            });
            response.json(await loadChallenge(context, user, challenge.id));
        },

        leaveChallenge: async ({ user, params }, response) => {
            await models.challenges.deleteEntry({ userId: user.id, challengeId: params.id });
            response.json(await loadChallenge(context, user, params.id));
        },
    };
};
