import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { EXERCISES } from '../../common/catalog/exercises.js';
import { FOODS } from '../../common/catalog/foods.js';
import { findExercises, findFoods } from '../../common/catalog/search.js';

const getNames = (records) => records.map(({ name }) => name);

const testFirstResults = (findRecords, cases) => {
    for (const [behaviour, query, expectedName] of cases) {
        test(`${behaviour}: "${query}" ranks ${expectedName} first`, () => {
            assert.equal(findRecords(query)[0].name, expectedName);
        });
    }
};

for (const [catalogName, records, findRecords] of [
    ['exercise', EXERCISES, findExercises],
    ['food', FOODS, findFoods],
]) {
    describe(`shared behaviour of ${catalogName} search`, () => {
        test('a blank query returns every record', () => {
            assert.equal(findRecords('  ').length, records.length);
        });

        test('an empty query sorts by descending popularity', () => {
            const popularities = findRecords('').map(({ popularity }) => popularity);
            assert.deepEqual(popularities, [...popularities].sort().reverse());
        });

        test('every record ranks first for its own name', () => {
            const outranked = records.filter((record) => findRecords(record.name)[0] !== record);
            assert.deepEqual(getNames(outranked), []);
        });

        test('a staple stays in the results at every keystroke of its name', () => {
            for (const record of records.filter(({ popularity }) => popularity === 3)) {
                for (let length = 1; length <= record.name.length; length += 1) {
                    const query = record.name.slice(0, length);
                    assert.ok(
                        findRecords(query).includes(record),
                        `"${query}" omits ${record.name}`,
                    );
                }
            }
        });

        test('an unknown word returns nothing', () => {
            assert.deepEqual(findRecords('zzqqxx'), []);
        });

        test('an Object.prototype property name is an ordinary unknown word', () => {
            assert.deepEqual(findRecords('constructor'), []);
        });

        test('a 10,000-character query is truncated', () => {
            const query = `${records[0].name.padEnd(5000)}${'zzqq '.repeat(1000)}`;
            assert.deepEqual(findRecords(query), findRecords(records[0].name));
        });
    });
}

describe('findExercises', () => {
    testFirstResults(findExercises, [
        ['separate words', 'push up', 'Push-Up'],
        ['hyphen', 'push-up', 'Push-Up'],
        ['joined plural', 'pushups', 'Push-Up'],
        ['plain exercise', 'overhead press', 'Overhead Press'],
        ['equipment abbreviation', 'db curl', 'Dumbbell Curl'],
        ['implied stance', 'standing barbell curl', 'Barbell Curl'],
        ['class name', 'yoga', 'Yoga'],
        ['class name that is also in aliases', 'pilates', 'Pilates'],
        ['lift abbreviation', 'ohp', 'Overhead Press'],
        ['split compound', 'lat pull down', 'Lat Pulldown'],
        ['word order', 'press bench', 'Bench Press'],
        ['case and whitespace', '  BENCH   press ', 'Bench Press'],
        ['prefixes', 'rom dead', 'Romanian Deadlift'],
        ['alias', 'press ups', 'Push-Up'],
        ['transposition', 'plnak', 'Plank'],
        ['omission', 'dumbell row', 'Dumbbell Row'],
        ['substitution', 'vench press', 'Bench Press'],
        ['insertion', 'squaat', 'Squat'],
        ['typo in a prefix', 'romaina', 'Romanian Deadlift'],
        ['extra word', 'goblet squat 3x10', 'Goblet Squat'],
    ]);

    test('matches muscle group words that are absent from the name', () => {
        assert.ok(getNames(findExercises('abs')).includes('Plank'));
    });

    test('matches equipment words that are absent from the name', () => {
        assert.ok(getNames(findExercises('machine quads')).includes('Leg Press'));
    });

    test('returns each exercise once when several query variants match it', () => {
        const results = findExercises('push up');
        assert.equal(new Set(results).size, results.length);
    });

    test('filters by muscleGroup', () => {
        const results = findExercises('curl', { muscleGroup: 'Hamstrings' });
        assert.deepEqual(
            new Set(results.map(({ muscleGroup }) => muscleGroup)),
            new Set(['Hamstrings']),
        );
    });

    test('filters an empty query by equipment', () => {
        const expected = EXERCISES.filter(({ equipment }) => equipment === 'Kettlebell');
        assert.deepEqual(
            new Set(findExercises('', { equipment: 'Kettlebell' })),
            new Set(expected),
        );
    });
});

describe('findExercises with customExercises', () => {
    const createCustomExercise = (name) => ({
        id: 'custom-1',
        name,
        muscleGroup: 'Quads',
        equipment: 'Other',
        measure: 'weight',
    });

    test('ranks a custom exercise after the exact catalogue match', () => {
        const customExercises = [createCustomExercise('Rucksack Squat')];
        const names = getNames(findExercises('squat', { customExercises }));
        assert.deepEqual(names.slice(0, 2), ['Squat', 'Rucksack Squat']);
    });

    test('includes custom exercises for an empty query', () => {
        const customExercises = [createCustomExercise('Rucksack Squat')];
        assert.ok(findExercises('', { customExercises }).includes(customExercises[0]));
    });

    test('applies filters to custom exercises', () => {
        const customExercises = [createCustomExercise('Rucksack Squat')];
        const results = findExercises('squat', { customExercises, equipment: 'Barbell' });
        assert.ok(!results.includes(customExercises[0]));
    });

    test('matches a name in a non-Latin script', () => {
        const customExercises = [createCustomExercise('Присідання')];
        assert.deepEqual(findExercises('прис', { customExercises }), customExercises);
    });
});

describe('findFoods', () => {
    testFirstResults(findFoods, [
        ['word order and trailing space', 'cooked chicken ', 'Chicken breast, cooked'],
        ['plain food', 'egg', 'Egg, boiled'],
        ['plain food', 'apple', 'Apple'],
        ['American alias', 'eggplant', 'Aubergine, cooked'],
        ['American synonym', 'canned tuna', 'Tuna, tinned in water'],
        ['omitted accent', 'jalapeno', 'Jalapeño'],
        ['added accent', 'bañana', 'Banana'],
        ['singular', 'strawberry', 'Strawberries'],
        ['plural', 'tomatoes', 'Tomato'],
        ['split compound', 'water melon', 'Watermelon'],
        ['significant word order', 'chocolate milk', 'Chocolate milk'],
        ['significant word order', 'milk chocolate', 'Milk chocolate'],
        ['typo', 'brocoli', 'Broccoli, cooked'],
        ['quantity', '2 eggs', 'Egg, boiled'],
        ['container', 'glass of milk', 'Milk, semi-skimmed'],
    ]);
});
