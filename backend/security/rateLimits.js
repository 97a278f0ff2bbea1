import { mapValues } from 'es-toolkit';
import { HttpError } from '../errors.js';
import { hashText } from './secrets.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

const RATE_LIMITS = {
    mailsPerEmail: {
        points: 5,
        duration: 15 * MINUTE_SECONDS,
        message: "We've sent you several emails already. Use the newest one.",
    },
    // A whole school shares one IP address.
    mailsPerIp: {
        points: 2000,
        duration: HOUR_SECONDS,
        message: 'Too many emails were asked for on this network.',
    },
    wrongPasswords: {
        points: 10,
        duration: 15 * MINUTE_SECONDS,
        message: 'Too many wrong passwords. You can still sign in with an emailed link.',
    },
    wrongPasswordsPerIp: {
        points: 1000,
        duration: 15 * MINUTE_SECONDS,
        message:
            'Too many wrong passwords on this network. You can still sign in with an emailed link.',
    },
    wrongShortCodes: {
        points: 20,
        duration: 24 * HOUR_SECONDS,
        message: 'Too many wrong codes. You can still use the link in the email.',
    },
    wrongInviteCodes: {
        points: 10,
        duration: HOUR_SECONDS,
        message: 'Too many wrong codes. Check the code with a club admin.',
    },
    postsAndComments: {
        points: 20,
        duration: MINUTE_SECONDS,
        message: "You're posting very quickly.",
    },
    reports: {
        points: 60,
        duration: HOUR_SECONDS,
        message: "You've sent a lot of reports. If something is wrong, please tell a teacher.",
    },
};

const describeDelay = (seconds) => {
    if (seconds > HOUR_SECONDS) {
        return `${Math.ceil(seconds / HOUR_SECONDS)} hours`;
    }
    return seconds > MINUTE_SECONDS ? `${Math.ceil(seconds / MINUTE_SECONDS)} minutes` : 'a minute';
};

const createRateLimit = (limiter, message) => {
    const refundAttempt = (subject) => limiter.reward(hashText(subject));

    /** Counts one attempt by `subject` (a user id, email or IP address), or throws a 429. */
    const countAttempt = async (subject) => {
        const { consumedPoints, msBeforeNext } = await limiter.penalty(hashText(subject));
        if (consumedPoints > limiter.points) {
            await refundAttempt(subject);
            const seconds = Math.ceil(msBeforeNext / 1000);
            throw new HttpError(429, `${message} Try again in ${describeDelay(seconds)}.`, {
                headers: { 'Retry-After': seconds },
            });
        }
    };

    /**
     * Returns the result of `checkGuess`, which stays counted only if it is falsy. The attempt is
     * counted first, so that parallel guesses can't exceed the limit.
     */
    const limitWrongGuesses = async (subject, checkGuess) => {
        await countAttempt(subject);
        const result = await checkGuess();
        if (result) {
            await refundAttempt(subject);
        }
        return result;
    };

    return { countAttempt, refundAttempt, limitWrongGuesses };
};

export const createRateLimits = (rateLimitModel) =>
    mapValues(RATE_LIMITS, ({ points, duration, message }, keyPrefix) =>
        createRateLimit(rateLimitModel.createLimiter({ keyPrefix, points, duration }), message),
    );
