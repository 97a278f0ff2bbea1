import { pick } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { toDay, toLocalNoon } from '../../../../common/rules/days.js';
import { getDurationMinutes } from '../../../../common/rules/training/sessionStats.js';
import {
    changeEndTime,
    changeSessionDay,
    changeStartTime,
} from '../../../../common/rules/training/sessionTimes.js';
import Column from '../../../components/Column.js';
import Row from '../../../components/Row.js';
import { useToday } from '../../../src/hooks/useToday.js';
import { draftActions } from '../../../src/store/training/draftSlice.js';
import { formatMinutes } from '../../../src/utils/trainingFormat.js';
import DateTimeField from '../../shared/DateTimeField.js';
import { useDraftSelector, useDraftStore } from '../editor/draftStore.js';

const selectTimes = (draft) => pick(draft, ['date', 'startedAt', 'endedAt']);

const SessionTimeFields = () => {
    const today = useToday();
    const { dispatch } = useDraftStore();
    const times = useDraftSelector(selectTimes, shallowEqual);
    const saveTimes = (nextTimes) => dispatch(draftActions.detailsChanged(nextTimes));
    return (
        <Column gap={12}>
            <DateTimeField
                label="Date"
                mode="date"
                value={toLocalNoon(times.date)}
                maximumDate={toLocalNoon(today)}
                onChange={(date) => saveTimes(changeSessionDay(times, toDay(date)))}
            />
            <Row gap={12} style={styles.times}>
                <DateTimeField
                    label="Started"
                    mode="time"
                    value={new Date(times.startedAt)}
                    onChange={(time) => saveTimes(changeStartTime(times, time))}
                    style={styles.time}
                />
                <DateTimeField
                    label="Finished"
                    mode="time"
                    hint={formatMinutes(getDurationMinutes(times))}
                    value={new Date(times.endedAt)}
                    onChange={(time) => saveTimes(changeEndTime(times, time))}
                    style={styles.time}
                />
            </Row>
        </Column>
    );
};

const styles = StyleSheet.create({
    times: { alignItems: 'flex-start' },
    time: { flex: 1 },
});

export default SessionTimeFields;
