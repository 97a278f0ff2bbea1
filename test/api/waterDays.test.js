import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../common/rules/days.js';
import { summarizeWaterDay } from '../../common/rules/water.js';
import { pushChanges, signUpMember } from '../../dev/apiCalls.js';
import { createDrinkChange } from '../support/syncChanges.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

// Few distinct values, so that tied times and totals exactly at the target are common.
const drinkArbitrary = fc.record({
    id: fc.noBias(fc.uuid()),
    ml: fc.constantFrom(520.3, 700.4, 779.3, 236.5882365),
    targetMl: fc.constantFrom(1400, 2000),
    loggedAt: fc.constantFrom(
        '2027-01-07T09:00:00Z',
        '2027-01-07T10:00:00+01:00',
        '2027-01-07T13:00:00+05:00',
    ),
});

test('the phone and the database agree on which days met the water target', async () => {
    const { api } = await signUpMember(server);
    const days = fc.sample(fc.array(drinkArbitrary, { minLength: 2, maxLength: 4 }), {
        seed: 2027,
        numRuns: 400,
    });
    await pushChanges(
        api,
        days.flatMap((drinks, dayIndex) =>
            drinks.map(({ id, ...fields }) => ({
                ...createDrinkChange({ ...fields, date: addDays('2026-01-01', dayIndex) }),
                id,
            })),
        ),
    );

    const { rows } = await server.pool.query('SELECT * FROM daily_activity ORDER BY day');
    assert.deepEqual(
        rows.map((row) => row.is_water_target_met),
        days.map((drinks) => summarizeWaterDay(drinks).isTargetMet),
    );
});
