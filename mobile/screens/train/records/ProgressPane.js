import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { listShownRecordKinds } from '../../../../common/rules/training/exerciseHistory.js';
import Column from '../../../components/Column.js';
import ItemList from '../../../components/ItemList.js';
import ListRow from '../../../components/ListRow.js';
import SectionHeader from '../../../components/SectionHeader.js';
import StatTiles from '../../../components/StatTiles.js';
import { ROUTES } from '../../../navigation/routes.js';
import { selectUnits } from '../../../src/store/preferences.js';
import { selectBests, selectPersonalRecords } from '../../../src/store/training/selectors.js';
import { ROW_GAP, SECTION_GAP } from '../../../src/theme/index.js';
import { RECORD_LABELS, formatRecordValue, formatSet } from '../../../src/utils/trainingFormat.js';
import ProgressCard from './ProgressCard.js';
import { useRecordOrigin } from './useRecordOrigin.js';

const RecordHistoryRow = ({ record, isStanding, today }) => {
    const navigation = useNavigation();
    const units = useSelector(selectUnits);
    const origin = useRecordOrigin(record, today);
    return (
        <ListRow
            icon={isStanding ? 'trophy' : 'trophy-outline'}
            tone={isStanding ? 'warning' : 'accent'}
            title={formatSet(record.set, units.weight)}
            subtitle={origin}
            onPress={() => navigation.push(ROUTES.finishedSession, { sessionId: record.sessionId })}
        />
    );
};

const ProgressPane = ({ exerciseId, exercise, history, today }) => {
    const units = useSelector(selectUnits);
    const bests = useSelector((state) => selectBests(state, exerciseId));
    const { recordsBySessionId } = useSelector(selectPersonalRecords);
    const kinds = useMemo(() => listShownRecordKinds(exercise.measure, bests), [exercise, bests]);
    // One set can be a record of two kinds, and is listed once.
    const records = useMemo(() => {
        const sessionRecords = history.flatMap(({ session }) => recordsBySessionId.get(session.id));
        const isShown = (record) => record.exerciseId === exerciseId && kinds.includes(record.kind);
        return uniqBy(sessionRecords.filter(isShown), (record) => record.set).reverse();
    }, [history, recordsBySessionId, exerciseId, kinds]);

    const stats = kinds.map((kind) => ({
        label: RECORD_LABELS[kind],
        value: formatRecordValue(kind, bests[kind].value, units.weight),
    }));
    const isStanding = (record) => kinds.some((kind) => bests[kind].set === record.set);

    return (
        <ItemList
            data={records}
            keyExtractor={({ sessionId, kind }) => sessionId + kind}
            renderItem={({ item }) => (
                <RecordHistoryRow record={item} isStanding={isStanding(item)} today={today} />
            )}
            ListHeaderComponent={
                <Column gap={SECTION_GAP} style={styles.header}>
                    <Column gap={ROW_GAP}>
                        <StatTiles stats={stats} />
                        <ProgressCard
                            history={history}
                            kind={kinds.includes('oneRepMax') ? 'oneRepMax' : kinds[0]}
                        />
                    </Column>
                    <SectionHeader title="Record history" />
                </Column>
            }
        />
    );
};

const styles = StyleSheet.create({ header: { marginBottom: ROW_GAP } });

export default ProgressPane;
