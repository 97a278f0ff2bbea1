import { partition, uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { findExercises } from '../../../../common/catalog/search.js';
import {
    selectCustomExercises,
    selectSortedSessions,
} from '../../../src/store/training/selectors.js';

const RECENT_SESSION_COUNT = 10;
const MAX_RECENT_EXERCISE_COUNT = 12;

const listRecentExerciseIds = (sortedSessions) => {
    const recentSessions = sortedSessions.slice(-RECENT_SESSION_COUNT).reverse();
    const exercises = recentSessions.flatMap((session) => session.exercises);
    return uniq(exercises.map(({ exerciseId }) => exerciseId)).slice(0, MAX_RECENT_EXERCISE_COUNT);
};

/** The picker's rows: exercises, and `{ heading }` items that part recent ones from the rest. */
export const usePickerItems = ({ query, muscleGroup, equipment }) => {
    const customExercises = useSelector(selectCustomExercises);
    const sessions = useSelector(selectSortedSessions);
    return useMemo(() => {
        const exercises = findExercises(query, { muscleGroup, equipment, customExercises });
        if (query !== '') {
            return exercises;
        }
        const recentIds = listRecentExerciseIds(sessions);
        const [recentExercises, otherExercises] = partition(exercises, ({ id }) =>
            recentIds.includes(id),
        );
        if (recentExercises.length === 0) {
            return exercises;
        }
        return [
            { heading: 'Recent' },
            ...recentExercises.sort((a, b) => recentIds.indexOf(a.id) - recentIds.indexOf(b.id)),
            { heading: 'Library' },
            ...otherExercises,
        ];
    }, [query, muscleGroup, equipment, customExercises, sessions]);
};
