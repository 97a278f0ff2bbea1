import { useSelector } from 'react-redux';
import { selectRecord } from '../../../src/store/logs/selectors.js';
import { selectExerciseLookup } from '../../../src/store/training/selectors.js';
import { formatShortDay } from '../../../src/utils/dateFormat.js';
import { getSessionTitle } from '../../../src/utils/trainingFormat.js';

/** The day and the session in which a personal record was set, as text. */
export const useRecordOrigin = ({ sessionId, date }, today) => {
    const session = useSelector((state) => selectRecord(state, 'session', sessionId));
    const getExercise = useSelector(selectExerciseLookup);
    return session && `${formatShortDay(date, today)} · ${getSessionTitle(session, getExercise)}`;
};
