import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { FLUID_OUNCE } from '../../common/rules/units.js';
import { getStepMl } from '../../common/rules/waterUnits.js';
import { accountReceived } from '../../mobile/src/store/account.js';
import { savePreferences } from '../../mobile/src/store/preferences.js';
import {
    addDrink,
    applyTargetToToday,
    restoreDrinks,
    subtractWater,
} from '../../mobile/src/store/water/actions.js';
import {
    selectPastStreakDayCount,
    selectWaterDayLookup,
} from '../../mobile/src/store/water/selectors.js';
import { dropRequest, setUpSimulation } from './support/simulation.js';

process.env.TZ = 'UTC';

const YESTERDAY = '2027-01-06';
const TODAY = '2027-01-07';
const TOMORROW = '2027-01-08';

const simulation = setUpSimulation();

const setTarget = (phone, waterMl) =>
    phone.dispatch(accountReceived({ user: phone.user, club: null, targets: { waterMl } }));

const openPhone = async (user) => {
    const phone = await simulation.openPhone({ user });
    setTarget(phone, 2100);
    return phone;
};

const openTwoPhones = async () => {
    const firstPhone = await openPhone();
    return [firstPhone, await openPhone(firstPhone.user)];
};

const syncBoth = async ([firstPhone, secondPhone]) => {
    await firstPhone.sync();
    await secondPhone.sync();
    await firstPhone.sync();
};

const getWaterDay = (phone, day = TODAY, today = TODAY) =>
    phone.select(selectWaterDayLookup)(day, today);

/** Adds or, if `deltaMl` is negative, subtracts. Returns today's new total. */
const changeTotal = (phone, deltaMl) => {
    phone.dispatch(deltaMl > 0 ? addDrink(deltaMl) : subtractWater(-deltaMl));
    return getWaterDay(phone).ml;
};

describe('one phone', () => {
    it('totals 250, 580, 330, 80 and 0 for +250, +330 and −250 three times', async () => {
        const phone = await openPhone();
        const totals = [250, 330, -250, -250, -250].map((deltaMl) => changeTotal(phone, deltaMl));
        assert.deepEqual(totals, [250, 580, 330, 80, 0]);
    });

    it('undoes a subtraction that emptied one drink and reduced another', async () => {
        const phone = await openPhone();
        [500, 100].forEach((ml) => changeTotal(phone, ml));
        const previousDrinks = phone.dispatch(subtractWater(250));
        await phone.sync();
        phone.dispatch(restoreDrinks(previousDrinks));
        await phone.sync();
        assert.deepEqual(
            getWaterDay(phone).drinks.map(({ ml }) => ml),
            [100, 500],
        );
    });

    it('reports only the drink that meets the target', async () => {
        const phone = await openPhone();
        assert.deepEqual(
            [2000, 100, 100].map((ml) => phone.dispatch(addDrink(ml))),
            [false, true, false],
        );
    });

    it('meets a target of 64 fl oz with eight taps of 8 fl oz', async () => {
        const phone = await openPhone();
        setTarget(phone, 1893);
        phone.dispatch(savePreferences({ units: 'imperial' }));
        Array(8)
            .fill(getStepMl(FLUID_OUNCE))
            .forEach((ml) => changeTotal(phone, ml));
        assert.equal(getWaterDay(phone).isTargetMet, true);
    });
});

describe('a changed target', () => {
    it('does not reach a past day, even through a drink added later', async () => {
        const phone = await openPhone();
        phone.dispatch(addDrink(2000, YESTERDAY));
        setTarget(phone, 3000);
        phone.dispatch(addDrink(100, YESTERDAY));
        assert.equal(getWaterDay(phone, YESTERDAY).targetMl, 2100);
    });

    it('stays with the day on which it was changed', async () => {
        const phone = await openPhone();
        changeTotal(phone, 1800);
        setTarget(phone, 1800);
        phone.dispatch(applyTargetToToday());
        assert.equal(getWaterDay(phone, TODAY, TOMORROW).targetMl, 1800);
    });
});

describe('the streak', () => {
    const meetTarget = (phone, day) =>
        [2000, 100].forEach((ml) => phone.dispatch(addDrink(ml, day)));

    it('follows corrections to past days', async () => {
        const phone = await openPhone();
        ['2027-01-04', YESTERDAY].forEach((day) => meetTarget(phone, day));
        assert.equal(phone.select(selectPastStreakDayCount, TODAY), 1);
        meetTarget(phone, '2027-01-05');
        assert.equal(phone.select(selectPastStreakDayCount, TODAY), 3);
        phone.dispatch(subtractWater(100, '2027-01-04'));
        assert.equal(phone.select(selectPastStreakDayCount, TODAY), 2);
    });

    it('takes in today after midnight', async () => {
        const phone = await openPhone();
        meetTarget(phone, TODAY);
        assert.equal(phone.select(selectPastStreakDayCount, TODAY), 0);
        assert.equal(phone.select(selectPastStreakDayCount, TOMORROW), 1);
    });
});

describe('two phones', () => {
    for (const syncOrder of [
        [0, 1],
        [1, 0],
    ]) {
        it(`add up offline taps when phone ${syncOrder[0]} reconnects first and responses are lost`, async () => {
            const phones = await openTwoPhones();
            changeTotal(phones[0], 500);
            await syncBoth(phones);
            phones.forEach((phone) => Object.assign(phone, { transport: dropRequest }));
            [0, 0, 1].forEach((phoneIndex) => changeTotal(phones[phoneIndex], 250));

            const orderedPhones = syncOrder.map((phoneIndex) => phones[phoneIndex]);
            for (const phone of orderedPhones) {
                phone.transport = simulation.dropResponse;
                await simulation.advanceTime(30_000);
            }
            await syncBoth(orderedPhones);
            assert.deepEqual(
                phones.map((phone) => getWaterDay(phone).ml),
                [1250, 1250],
            );
        });
    }

    it('remove the same drink once', async () => {
        const phones = await openTwoPhones();
        [250, 250].forEach((ml) => changeTotal(phones[0], ml));
        await syncBoth(phones);
        phones.forEach((phone) => changeTotal(phone, -250));
        await syncBoth(phones);
        assert.deepEqual(
            phones.map((phone) => getWaterDay(phone).ml),
            [250, 250],
        );
    });

    it('end equal, and never go below 0, after taps and network faults in any order', async () => {
        const transports = {
            online: simulation.server.handleRequest,
            offline: dropRequest,
            lossy: simulation.dropResponse,
        };
        const stepArbitrary = fc.record({
            phoneIndex: fc.constantFrom(0, 1),
            deltaMl: fc.constantFrom(250, 330, 750, -250, -250, -250),
            network: fc.constantFrom(...Object.keys(transports)),
            delayMs: fc.constantFrom(0, 1, 400, 30_000),
        });
        const assertConvergence = async (steps) => {
            const phones = await openTwoPhones();
            // Runs share one clock, which would otherwise pass midnight.
            simulation.clock.setSystemTime(new Date(`${TODAY}T16:00:00Z`));
            for (const { phoneIndex, deltaMl, network, delayMs } of steps) {
                const phone = phones[phoneIndex];
                const expectedMl = Math.max(0, getWaterDay(phone).ml + deltaMl);
                assert.equal(changeTotal(phone, deltaMl), expectedMl);
                phone.transport = transports[network];
                await simulation.advanceTime(delayMs);
            }
            await syncBoth(phones);

            const [firstDay, secondDay] = phones.map((phone) => getWaterDay(phone));
            assert.deepEqual(firstDay, secondDay);
            assert.ok(
                firstDay.ml >=
                    Math.max(
                        0,
                        sumBy(steps, ({ deltaMl }) => deltaMl),
                    ),
            );
            await Promise.all(phones.map((phone) => phone.runtime.close()));
        };
        await fc.assert(
            fc.asyncProperty(
                fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
                assertConvergence,
            ),
            { seed: 2027, numRuns: 60 },
        );
    });
});
