import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { listShownRecordKinds } from '../../../../common/rules/training/exerciseHistory.js';
import AppText from '../../../components/AppText.js';
import Column from '../../../components/Column.js';
import ListRow from '../../../components/ListRow.js';
import Row from '../../../components/Row.js';
import { ROUTES } from '../../../navigation/routes.js';
import { selectUnits } from '../../../src/store/preferences.js';
import { selectBests, selectExercise } from '../../../src/store/training/selectors.js';
import { RECORD_LABELS, formatRecordValue } from '../../../src/utils/trainingFormat.js';
import { useRecordOrigin } from './useRecordOrigin.js';

const RecordFigure = ({ record, today }) => {
    const units = useSelector(selectUnits);
    const origin = useRecordOrigin(record, today);
    return (
        <Row style={styles.figure}>
            <Column isFlexible>
                <AppText variant="metaStrong">{RECORD_LABELS[record.kind]}</AppText>
                <AppText variant="meta" tone="soft">
                    {origin}
                </AppText>
            </Column>
            <AppText variant="section">
                {formatRecordValue(record.kind, record.value, units.weight)}
            </AppText>
        </Row>
    );
};

const RecordCard = ({ exerciseId, today }) => {
    const navigation = useNavigation();
    const exercise = useSelector((state) => selectExercise(state, exerciseId));
    const bests = useSelector((state) => selectBests(state, exerciseId));
    return (
        <ListRow
            title={exercise.name}
            titleVariant="section"
            onPress={() => navigation.push(ROUTES.exercise, { exerciseId })}
        >
            {listShownRecordKinds(exercise.measure, bests).map((kind) => (
                <RecordFigure key={kind} record={bests[kind]} today={today} />
            ))}
        </ListRow>
    );
};

const styles = StyleSheet.create({ figure: { marginTop: 6 } });

export default memo(RecordCard);
