import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText.js';
import { selectShowsCalories } from '../../../src/store/food/selectors.js';
import { formatNumber } from '../../../src/utils/numberFormat.js';

/** Every calorie figure on a food screen goes through this component, which may render nothing. */
const CalorieText = ({ kcal, targetKcal, ...textProps }) => {
    const showsCalories = useSelector(selectShowsCalories);
    if (!showsCalories) {
        return null;
    }
    const figure = kcal === undefined ? '–' : formatNumber(Math.round(kcal));
    const target = targetKcal === undefined ? '' : ` of ${formatNumber(targetKcal)}`;
    return (
        <AppText variant="meta" tone="faint" {...textProps}>
            {`${figure}${target} kcal`}
        </AppText>
    );
};

export default CalorieText;
