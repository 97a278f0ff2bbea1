import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { getSetNumber } from '../../../../common/rules/training/sessionStats.js';
import AppText from '../../../components/AppText.js';
import Column from '../../../components/Column.js';
import GroupedRow from '../../../components/GroupedRow.js';
import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';
import RowGroup from '../../../components/RowGroup.js';
import { selectUnits } from '../../../src/store/preferences.js';
import { formatSet } from '../../../src/utils/trainingFormat.js';

/** Read-only sets, under a GroupedRow made from the other props. */
const SetListCard = ({ sets, note, ...rowProps }) => {
    const units = useSelector(selectUnits);
    return (
        <RowGroup>
            <GroupedRow titleVariant="rowTitle" {...rowProps} />
            <Column gap={6} style={styles.sets}>
                {sets.map((set, index) => (
                    <Row key={index} accessible isWrapping>
                        <AppText variant="metaStrong" tone="faint" style={styles.setNumber}>
                            {set.warmUp ? 'W' : getSetNumber(sets, index)}
                        </AppText>
                        <AppText>{formatSet(set, units.weight)}</AppText>
                        {set.warmUp && <Pill label="Warm-up" tone="warning" />}
                        {!set.done && <Pill label="Not ticked" tone="soft" />}
                    </Row>
                ))}
                {Boolean(note) && (
                    <AppText variant="meta" tone="soft">
                        {note}
                    </AppText>
                )}
            </Column>
        </RowGroup>
    );
};

const styles = StyleSheet.create({
    sets: { paddingHorizontal: 14, paddingVertical: 12 },
    setNumber: { minWidth: 20 },
});

export default SetListCard;
