import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useToaster } from '../context/ToastHost.js';
import { restoreDrinks } from '../store/water/actions.js';
import { selectWaterDayLookup } from '../store/water/selectors.js';

/** `{ drinks, ml, targetMl, isTargetMet }`, with the newest drink first. */
export const useWaterDay = (day, today) => {
    const getWaterDay = useSelector(selectWaterDayLookup);
    return useMemo(() => getWaterDay(day, today), [getWaterDay, day, today]);
};

/** Returns `offerUndo(message, previousDrinks)`, which shows a toast that restores those versions. */
export const useDrinkUndo = () => {
    const dispatch = useDispatch();
    const toaster = useToaster();
    return (message, previousDrinks) =>
        toaster.showUndo(message, () => dispatch(restoreDrinks(previousDrinks)));
};
