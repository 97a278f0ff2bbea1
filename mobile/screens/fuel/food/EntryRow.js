import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { getEntryFood } from '../../../../common/rules/nutrition.js';
import AppText from '../../../components/AppText.js';
import GroupedRow from '../../../components/GroupedRow.js';
import { PROTEIN } from '../../../src/theme/nutrients.js';
import { describeAmount, describeMacro } from '../../../src/utils/foodFormat.js';
import PendingBadge from '../../shared/PendingBadge.js';

const EntryRow = ({ entry, onEdit }) => (
    <GroupedRow
        title={getEntryFood(entry).name}
        titleBadge={<PendingBadge type="foodEntry" id={entry.id} />}
        subtitle={describeAmount(entry)}
        trailing={
            <AppText variant="meta" tone="soft" style={styles.protein}>
                {describeMacro(entry, PROTEIN)}
            </AppText>
        }
        accessibilityHint="Changes or removes this food"
        onPress={() => onEdit(entry)}
    />
);

const styles = StyleSheet.create({ protein: { maxWidth: '38%', textAlign: 'right' } });

export default memo(EntryRow);
