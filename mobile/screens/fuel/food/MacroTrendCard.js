import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { listTrendDays } from '../../../../common/rules/days.js';
import { sumNutrients } from '../../../../common/rules/nutrition.js';
import { GRAM } from '../../../../common/rules/units.js';
import { selectTargets } from '../../../src/store/account.js';
import { selectFoodDayLookup } from '../../../src/store/food/selectors.js';
import TrendCard from '../trends/TrendCard.js';

const MacroTrendCard = ({ macro, today, onSelectDay }) => {
    const target = useSelector(selectTargets)[macro.key];
    const getEntriesOnDay = useSelector(selectFoodDayLookup);
    const points = useMemo(
        () =>
            listTrendDays(today).map((day) => {
                const entries = getEntriesOnDay(day);
                const value = sumNutrients(entries)[macro.key];
                return { day, value, target, isLogged: entries.length > 0 };
            }),
        [getEntriesOnDay, macro, target, today],
    );
    return <TrendCard nutrient={macro} unit={GRAM} points={points} onSelectDay={onSelectDay} />;
};

export default MacroTrendCard;
