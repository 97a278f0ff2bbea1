import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { listTrendDays } from '../../../../common/rules/days.js';
import { selectVolumeUnit, selectWaterDayLookup } from '../../../src/store/water/selectors.js';
import { WATER } from '../../../src/theme/nutrients.js';
import TrendCard from '../trends/TrendCard.js';

const WaterTrendCard = ({ today, onSelectDay }) => {
    const unit = useSelector(selectVolumeUnit);
    const getWaterDay = useSelector(selectWaterDayLookup);
    const points = useMemo(
        () =>
            listTrendDays(today).map((day) => {
                const { ml, targetMl } = getWaterDay(day, today);
                return { day, value: ml, target: targetMl, isLogged: ml > 0 };
            }),
        [getWaterDay, today],
    );
    return <TrendCard nutrient={WATER} unit={unit} points={points} onSelectDay={onSelectDay} />;
};

export default WaterTrendCard;
