import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
    EQUIPMENT_TYPES,
    EXERCISES,
    getCatalogExercise,
    MUSCLE_GROUPS,
} from '../../common/catalog/exercises.js';
import { FOODS, getFood } from '../../common/catalog/foods.js';

const assertEvery = (records, isValid) => {
    const invalidNames = records.filter((record) => !isValid(record)).map(({ name }) => name);
    assert.deepEqual(invalidNames, []);
};

const assertUnique = (values) => {
    const duplicates = values.filter((value, index) => values.indexOf(value) !== index);
    assert.deepEqual(duplicates, []);
};

const splitSentences = (text) => text.split(/(?<=[.!?])\s+/);

for (const [catalogName, records, getRecord, minimumCount] of [
    ['exercise', EXERCISES, getCatalogExercise, 900],
    ['food', FOODS, getFood, 650],
]) {
    describe(`${catalogName} catalogue`, () => {
        test(`has at least ${minimumCount} records`, () => {
            assert.ok(records.length >= minimumCount, `record count is ${records.length}`);
        });

        test('ids are unique', () => {
            assertUnique(records.map(({ id }) => id));
        });

        test('names are unique, ignoring case and punctuation', () => {
            assertUnique(records.map(({ name }) => name.toLowerCase().replace(/\W/g, '')));
        });

        test('names have at most 40 characters', () => {
            assertEvery(records, ({ name }) => name.length <= 40);
        });

        test('popularity is 1, 2 or 3', () => {
            assertEvery(records, ({ popularity }) => [1, 2, 3].includes(popularity));
        });

        test('aliases are trimmed and lower case', () => {
            assertEvery(records, ({ aliases }) =>
                aliases.every((alias) => alias === alias.trim().toLowerCase()),
            );
        });

        test('lookup by id returns the record', () => {
            assertEvery(records, (record) => getRecord(record.id) === record);
        });

        test('lookup of an unknown id returns undefined', () => {
            assert.equal(getRecord('unknown-id'), undefined);
        });
    });
}

describe('exercise records', () => {
    const allowedValuesByField = {
        muscleGroup: MUSCLE_GROUPS,
        equipment: EQUIPMENT_TYPES,
        measure: ['weight', 'bodyweight', 'time'],
        level: ['beginner', 'intermediate', 'advanced'],
    };
    for (const [field, allowedValues] of Object.entries(allowedValuesByField)) {
        test(`${field} takes every allowed value and no other`, () => {
            assert.deepEqual(
                new Set(EXERCISES.map((exercise) => exercise[field])),
                new Set(allowedValues),
            );
        });
    }

    test('ids are kebab-case', () => {
        assertEvery(EXERCISES, ({ id }) => /^[a-z0-9]+(-[a-z0-9]+)*$/.test(id));
    });

    test('instructions have two to four sentences', () => {
        assertEvery(EXERCISES, ({ instructions }) =>
            [2, 3, 4].includes(splitSentences(instructions).length),
        );
    });

    test('no instruction sentence is repeated', () => {
        assertUnique(EXERCISES.flatMap(({ instructions }) => splitSentences(instructions)));
    });

    test('advanced exercises mention a coach', () => {
        const advancedExercises = EXERCISES.filter(({ level }) => level === 'advanced');
        assertEvery(advancedExercises, ({ instructions }) => /coach/i.test(instructions));
    });
});

describe('food records', () => {
    test('f101 is cooked chicken breast with its USDA figures', () => {
        const { name, sourceId, per100g } = getFood('f101');
        assert.deepEqual(
            { name, sourceId, per100g },
            {
                name: 'Chicken breast, cooked',
                sourceId: 171477,
                per100g: { kcal: 165, proteinG: 31, carbsG: 0, fatG: 3.6 },
            },
        );
    });

    test('sourceIds are unique', () => {
        assertUnique(FOODS.map(({ sourceId }) => sourceId));
    });

    test('sourceIds are within the SR Legacy id range', () => {
        assertEvery(FOODS, ({ sourceId }) => sourceId >= 167512 && sourceId <= 175304);
    });

    test('there are twelve categories', () => {
        assert.equal(new Set(FOODS.map(({ category }) => category)).size, 12);
    });

    test('nutrient values are non-negative', () => {
        assertEvery(FOODS, ({ per100g }) =>
            ['kcal', 'proteinG', 'carbsG', 'fatG'].every((nutrient) => per100g[nutrient] >= 0),
        );
    });

    test('macronutrients total at most 100 g per 100 g', () => {
        assertEvery(
            FOODS,
            ({ per100g }) => per100g.proteinG + per100g.carbsG + per100g.fatG <= 100,
        );
    });

    test('a food has at most three portions', () => {
        assertEvery(FOODS, ({ portions }) => portions.length <= 3);
    });

    test('portion labels are unique within a food', () => {
        assertUnique(
            FOODS.flatMap(({ name, portions }) => portions.map(({ label }) => `${name}: ${label}`)),
        );
    });

    test('portion labels describe one unit', () => {
        assertEvery(FOODS, ({ portions }) => portions.every(({ label }) => label.startsWith('1 ')));
    });

    test('portion weights are within the loggable range of 1 to 2000 g', () => {
        assertEvery(FOODS, ({ portions }) =>
            portions.every(({ grams }) => grams >= 1 && grams <= 2000),
        );
    });
});
