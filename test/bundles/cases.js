import { EXERCISES } from '../../common/catalog/exercises.js';
import { FOODS } from '../../common/catalog/foods.js';
import { findExercises, findFoods } from '../../common/catalog/search.js';
import { createProfileSchema } from '../../common/rules/accountSchemas.js';
import { getWeekStart } from '../../common/rules/days.js';
import { generateCsvParts } from '../../common/rules/export/csv.js';
import { emailSchema, toFieldErrors } from '../../common/rules/fieldSchemas.js';
import { computeTargets } from '../../common/rules/targets.js';
import { renderChartSvg } from '../../mobile/src/utils/chartRenderer.js';
import { parseMarkdown } from '../../mobile/src/utils/markdownBlocks.js';

const YEAR = 2026;
const PROFILE = {
    birthYear: 2010,
    heightCm: 170,
    weightKg: 60,
    sex: 'male',
    activity: 3,
    goal: 'maintain',
};
const CHART_OPTION = {
    xAxis: { data: ['Mon', 'Tue'] },
    yAxis: {},
    series: [{ type: 'bar', data: [1500, 2250], markLine: { data: [{ yAxis: 2100 }] } }],
};

/**
 * Each function runs twice, in Node and from a Metro release bundle, and must return the same
 * non-empty JSON value. To cover another module, add an entry; it must not import react-native.
 */
export const BUNDLE_CASES = {
    'JSON catalogues': () => ({ exerciseCount: EXERCISES.length, foodCount: FOODS.length }),
    'exercise search': () => findExercises('bench pres'),
    'food search': () => findFoods('Chícken breast'),
    targets: () => computeTargets(PROFILE, YEAR),
    'schema transform': () => emailSchema.parse(' Sam@Example.ORG '),
    'schema errors': () =>
        toFieldErrors(createProfileSchema(YEAR).safeParse({ ...PROFILE, goal: 'lose' }).error),
    'week start': () => getWeekStart('2026-03-01'),
    Markdown: () =>
        parseMarkdown('## Rest\n\n1. “**Sleep**” _well_: [why](https://journal.example)'),
    'CSV export': () =>
        [...generateCsvParts({ user: {}, records: { preferences: [] } }, 'water')].map(
            ({ text }) => text ?? '',
        ),
    chart: () => renderChartSvg(CHART_OPTION, { width: 320, height: 180 }),
};
