import { difference } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { findFoods } from '../../../../common/catalog/search.js';
import { suggestFoods } from '../../../../common/rules/foodHistory.js';
import { selectRecentFoodEntries } from '../../../src/store/food/selectors.js';
import { MEAL_NAMES } from '../../../src/utils/foodFormat.js';

const prependHeading = (heading, foods) => (foods.length > 0 ? [{ heading }, ...foods] : []);

const listSuggestionItems = (recentEntries, meal) => {
    const { frequentFoods, recentFoods } = suggestFoods(recentEntries, meal);
    const suggestedFoods = [...frequentFoods, ...recentFoods];
    const otherFoods = difference(findFoods(''), suggestedFoods);
    return [
        ...prependHeading(`Frequent for ${MEAL_NAMES[meal]}`, frequentFoods),
        ...prependHeading('Recent', recentFoods),
        ...prependHeading(suggestedFoods.length > 0 ? 'More foods' : 'All foods', otherFoods),
    ];
};

/** The search screen's rows: foods and, before any typing, `{ heading }` items. */
export const useFoodItems = ({ query, meal, today }) => {
    const recentEntries = useSelector((state) => selectRecentFoodEntries(state, today));
    // Computed once per visit, so that adding a food does not reorder the rows between two taps.
    const [suggestionItems] = useState(() => listSuggestionItems(recentEntries, meal));
    return useMemo(
        () => (query === '' ? suggestionItems : findFoods(query)),
        [query, suggestionItems],
    );
};
