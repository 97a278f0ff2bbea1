import { MS_PER_DAY } from '../../common/rules/days.js';

export const CODE_LIFETIME_MINUTES = 10;
const TOKEN_LIFETIME_MS = 90 * MS_PER_DAY;

export const getCodeExpiry = (now) => new Date(now.getTime() + CODE_LIFETIME_MINUTES * 60 * 1000);

/** A token last used at or before this time has expired. */
export const getTokenCutoff = (now) => new Date(now.getTime() - TOKEN_LIFETIME_MS);

export const purgeExpiredRows = async (models, now) => {
    await models.signInCodes.purgeCodes(now);
    await models.tokens.purgeTokens(getTokenCutoff(now));
    await models.rateLimits.purgeCounters(now);
};
