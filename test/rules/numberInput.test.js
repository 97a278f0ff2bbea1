import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseNumberInput } from '../../common/rules/numberInput.js';
import { FLUID_OUNCE, POUND, toDisplayValue, toFeetAndInches } from '../../common/rules/units.js';

const OPTIONS = { label: 'Weight', min: 0, max: 2000 };

for (const [text, expected] of [
    ['62,5', 62.5],
    ['62.5', 62.5],
    [' 62 , 5 ', 62.5],
    ['62.', 62],
    [',5', 0.5],
    ['1 500', 1500],
    ['1\u00a0500', 1500],
]) {
    test(`"${text}" parses as ${expected}`, () => {
        assert.deepEqual(parseNumberInput(text, OPTIONS), { value: expected });
    });
}

for (const [text, expectedError] of [
    ['1,500', '1,500 could mean two things. Type 1500 or 1.5.'],
    ['1.500', '1.500 could mean two things. Type 1500 or 1.5.'],
    ['62 5', 'Take out the space between the digits.'],
    ['0.125', 'Use up to 2 decimal places.'],
    ['1e3', 'Type a number, like 12 or 62.5.'],
    ['9'.repeat(10_000), 'Type a number, like 12 or 62.5.'],
    ['-1', 'Weight must be from 0 to 2000.'],
    ['', 'Weight must be from 0 to 2000.'],
]) {
    test(`"${text.slice(0, 10)}" is refused with its cause`, () => {
        assert.deepEqual(parseNumberInput(text, OPTIONS), { error: expectedError });
    });
}

test('a range is stated in the unit that is being typed', () => {
    const { error } = parseNumberInput('1200', { ...OPTIONS, max: 500, unit: POUND });
    assert.equal(error, 'Weight must be from 0 to 1102.3 lb.');
});

test('any accepted number of pounds or fluid ounces reads back as typed', () => {
    const property = fc.property(
        fc.integer({ min: 0, max: 6700 }),
        fc.constantFrom(POUND, FLUID_OUNCE),
        (hundredths, unit) => {
            const { value } = parseNumberInput(String(hundredths / 100), { ...OPTIONS, unit });
            assert.equal(toDisplayValue(value, unit), hundredths / 100);
        },
    );
    fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('a height just under six feet does not show as 5 ft 12 in', () => {
    assert.deepEqual(toFeetAndInches(182.879), { feet: 6, inches: 0 });
});
