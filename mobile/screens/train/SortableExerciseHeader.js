import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import DragHandle from '../../components/DragHandle.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import { describeExercise } from '../../src/utils/trainingFormat.js';

/** The head of an exercise's card in a session or a routine: handle, name and menu. */
const SortableExerciseHeader = ({ exercise, onShowMenu }) => (
    <Row gap={0} style={styles.header}>
        <DragHandle />
        <Column isFlexible>
            <AppText variant="section" role="heading">
                {exercise.name}
            </AppText>
            <AppText variant="meta" tone="soft">
                {describeExercise(exercise)}
            </AppText>
        </Column>
        <IconButton
            icon="ellipsis-horizontal"
            label={`${exercise.name} options`}
            tone="faint"
            size={20}
            onPress={onShowMenu}
        />
    </Row>
);

const styles = StyleSheet.create({ header: { paddingHorizontal: 4, paddingVertical: 8 } });

export default SortableExerciseHeader;
