import { omit, sum } from 'es-toolkit';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText.js';
import GroupedRow from '../../../components/GroupedRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { selectLastSyncedAt, selectRecords } from '../../../src/store/logs/selectors.js';
import {
    selectHasActiveSession,
    selectPersonalRecords,
} from '../../../src/store/training/selectors.js';
import { formatNumber } from '../../../src/utils/numberFormat.js';

const useRecords = (type) => useSelector((state) => selectRecords(state, type));

const CountRow = ({ count, ...rowProps }) =>
    count === undefined ? (
        <GroupedRow
            accessible
            trailing={
                <AppText variant="meta" tone="faint">
                    Not counted
                </AppText>
            }
            {...rowProps}
        />
    ) : (
        <GroupedRow accessible value={formatNumber(count)} {...rowProps} />
    );

/** `clubRecordCounts` is undefined until the export summary has been fetched once. */
const ExportContents = ({ clubRecordCounts }) => {
    const sessions = useRecords('session');
    const routines = useRecords('routine');
    const customExercises = useRecords('exercise');
    const foodEntries = useRecords('foodEntry');
    const drinks = useRecords('drink');
    const { bestsByExerciseId } = useSelector(selectPersonalRecords);
    const hasActiveSession = useSelector(selectHasActiveSession);
    const hasWholeHistory = useSelector((state) => selectLastSyncedAt(state) !== null);

    const waterDayCount = useMemo(() => new Set(drinks.map(({ date }) => date)).size, [drinks]);
    const clubActivityCount =
        clubRecordCounts && sum(Object.values(omit(clubRecordCounts, ['lessonProgress'])));

    return (
        <RowGroup label={hasWholeHistory ? 'In your file' : 'In your file · still counting'}>
            <CountRow
                icon="barbell-outline"
                title="Sessions"
                subtitle={hasActiveSession && 'Plus the one in progress'}
                count={sessions.length}
            />
            <CountRow icon="list-outline" title="Routines" count={routines.length} />
            {customExercises.length > 0 && (
                <CountRow
                    icon="create-outline"
                    title="Your own exercises"
                    count={customExercises.length}
                />
            )}
            <CountRow
                icon="trophy-outline"
                tone="warning"
                title="Personal records"
                count={bestsByExerciseId.size}
            />
            <CountRow
                icon="restaurant-outline"
                tone="success"
                title="Food entries"
                count={foodEntries.length}
            />
            <CountRow
                icon="water-outline"
                tone="accent"
                title="Days of water"
                count={waterDayCount}
            />
            <CountRow
                icon="school-outline"
                title="Lessons completed"
                count={clubRecordCounts?.lessonProgress}
            />
            <CountRow
                icon="people-outline"
                tone="accent"
                title="Club activity"
                count={clubActivityCount}
            />
        </RowGroup>
    );
};

export default ExportContents;
