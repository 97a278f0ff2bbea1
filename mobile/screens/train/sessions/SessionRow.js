import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { summarizeSession } from '../../../../common/rules/training/sessionStats.js';
import ListRow from '../../../components/ListRow.js';
import Pill from '../../../components/Pill.js';
import { ROUTES } from '../../../navigation/routes.js';
import {
    selectExerciseLookup,
    selectSessionRecords,
} from '../../../src/store/training/selectors.js';
import { formatShortDay } from '../../../src/utils/dateFormat.js';
import { formatCount } from '../../../src/utils/numberFormat.js';
import { formatMinutes, getSessionTitle } from '../../../src/utils/trainingFormat.js';
import PendingBadge from '../../shared/PendingBadge.js';

const SessionRow = ({ session, today }) => {
    const navigation = useNavigation();
    const getExercise = useSelector(selectExerciseLookup);
    const recordCount = useSelector((state) => selectSessionRecords(state, session.id).length);
    const { durationMinutes, setCount } = summarizeSession(session);
    const details = [
        formatShortDay(session.date, today),
        formatMinutes(durationMinutes),
        formatCount(setCount, 'set'),
    ];
    return (
        <ListRow
            icon="checkmark-done"
            tone="success"
            title={getSessionTitle(session, getExercise)}
            subtitle={details.join(' · ')}
            onPress={() => navigation.push(ROUTES.finishedSession, { sessionId: session.id })}
            titleBadge={
                <PendingBadge type="session" id={session.id}>
                    {recordCount > 0 && (
                        <Pill icon="trophy" label={formatCount(recordCount, 'record')} />
                    )}
                </PendingBadge>
            }
        />
    );
};

export default memo(SessionRow);
