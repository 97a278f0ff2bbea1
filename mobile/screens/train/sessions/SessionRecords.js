import { shallowEqual, useSelector } from 'react-redux';
import ListRow from '../../../components/ListRow.js';
import Pill from '../../../components/Pill.js';
import Section from '../../../components/Section.js';
import { selectUnits } from '../../../src/store/preferences.js';
import {
    selectExerciseLookup,
    selectSessionRecords,
} from '../../../src/store/training/selectors.js';
import { RECORD_LABELS, formatRecordValue } from '../../../src/utils/trainingFormat.js';

// "Most reps" already names its unit.
const describeRecord = (kind, value, weightUnit) =>
    `${RECORD_LABELS[kind]} ${kind === 'reps' ? value : formatRecordValue(kind, value, weightUnit)}`;

const SessionRecords = ({ title, sessionId }) => {
    const records = useSelector((state) => selectSessionRecords(state, sessionId), shallowEqual);
    const getExercise = useSelector(selectExerciseLookup);
    const { weight: weightUnit } = useSelector(selectUnits);
    if (records.length === 0) {
        return null;
    }
    return (
        <Section title={title}>
            {records.map(({ exerciseId, kind, value, previousValue }) => (
                <ListRow
                    key={exerciseId + kind}
                    icon={kind === 'oneRepMax' ? 'trending-up' : 'trophy'}
                    tone="warning"
                    title={getExercise(exerciseId).name}
                    subtitle={describeRecord(kind, value, weightUnit)}
                    trailing={
                        previousValue ? (
                            <Pill
                                tone="success"
                                label={`+${formatRecordValue(kind, value - previousValue, weightUnit)}`}
                            />
                        ) : (
                            <Pill label="First" />
                        )
                    }
                />
            ))}
        </Section>
    );
};

export default SessionRecords;
