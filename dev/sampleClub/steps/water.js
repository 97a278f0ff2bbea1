import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import moment from 'moment';
import { addDays, toDay } from '../../../common/rules/days.js';
import { pushChanges } from '../../apiCalls.js';

const DAY_COUNT = 35;
const FIRST_DRINK_HOUR = 7.5;
const DRINKING_HOUR_COUNT = 12;
const DRINK_SIZES_ML = [250, 500, 250, 330, 500];
const TODAY_TARGET_FRACTION = 0.6;
const PAST_TARGET_FRACTIONS = [1, 0.6, 1, 0.7, 1, 1.1, 1, 0.5, 1, 1, 0.75];

const createDayOfDrinks = ({ date, targetMl, targetFraction, sizeOffset }) => {
    const drinks = [];
    for (let totalMl = 0; totalMl < targetMl * targetFraction; totalMl += drinks.at(-1).ml) {
        const hour = FIRST_DRINK_HOUR + (DRINKING_HOUR_COUNT * totalMl) / targetMl;
        drinks.push({
            date,
            loggedAt: moment(date).add(hour, 'hours').toISOString(),
            ml: DRINK_SIZES_ML[(sizeOffset + drinks.length) % DRINK_SIZES_ML.length],
            targetMl,
        });
    }
    return drinks;
};

const createDrinkHistory = (targetMl, memberIndex) =>
    range(DAY_COUNT).flatMap((daysAgo) => {
        const offset = daysAgo + memberIndex;
        const pastFraction = PAST_TARGET_FRACTIONS[offset % PAST_TARGET_FRACTIONS.length];
        return createDayOfDrinks({
            date: addDays(toDay(Date.now()), -daysAgo),
            targetMl,
            targetFraction: daysAgo === 0 ? TODAY_TARGET_FRACTION : pastFraction,
            sizeOffset: offset,
        });
    });

export const seedWater = async ({ getAllMembers }) => {
    for (const [memberIndex, { api, targets }] of (await getAllMembers()).entries()) {
        const changes = createDrinkHistory(targets.waterMl, memberIndex)
            .filter(({ loggedAt }) => Date.parse(loggedAt) <= Date.now())
            .map((data) => ({ type: 'drink', id: randomUUID(), updatedAt: data.loggedAt, data }));
        await pushChanges(api, changes);
    }
};
