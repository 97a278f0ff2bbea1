import { useSelector } from 'react-redux';
import { PROTEIN_G_PER_KG, WATER_ML_PER_KG } from '../../../../common/rules/targets.js';
import { GRAM } from '../../../../common/rules/units.js';
import { selectUser } from '../../../src/store/account.js';
import { selectUnits } from '../../../src/store/preferences.js';
import { MACROS, WATER } from '../../../src/theme/nutrients.js';
import { formatQuantity } from '../../../src/utils/numberFormat.js';
import InfoList from '../../shared/InfoList.js';

// Under-18s read this too, so it gives no calorie figure.
const ENERGY_EXPLANATION =
    'The Mifflin–St Jeor formula estimates what your body uses at rest, from your height, weight, age and sex. The more active you are, the more is added.';

const EXPLANATIONS_BY_GOAL = {
    maintain: ENERGY_EXPLANATION,
    gain: `${ENERGY_EXPLANATION} Your goal adds a little extra.`,
    lose: `${ENERGY_EXPLANATION} Your goal takes a little off.`,
};

const FormulaExplanation = () => {
    const { goal } = useSelector(selectUser);
    const { weight, volume } = useSelector(selectUnits);

    const describeRate = (amountPerKg, unit) =>
        `${formatQuantity(amountPerKg * weight.factor, unit)} for each ${weight.label} you weigh.`;

    const explanationsByKey = {
        waterMl: describeRate(WATER_ML_PER_KG, volume),
        proteinG: describeRate(PROTEIN_G_PER_KG, GRAM),
        carbsG: 'The energy that is left after protein and fat.',
        fatG: 'A quarter of your energy.',
    };

    const items = [
        ...[WATER, ...MACROS].map(({ key, label, icon, tone }) => ({
            icon,
            tone,
            title: label,
            subtitle: explanationsByKey[key],
        })),
        { icon: 'flash', tone: 'soft', title: 'Energy', subtitle: EXPLANATIONS_BY_GOAL[goal] },
    ];

    return <InfoList label="How they're worked out" items={items} />;
};

export default FormulaExplanation;
