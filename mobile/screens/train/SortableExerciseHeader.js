import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import DragHandle from '../../components/DragHandle.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import Touchable from '../../components/Touchable.js';
import { ROUTES } from '../../navigation/routes.js';
import { TOUCH_TARGET } from '../../src/theme/index.js';
import { describeExercise } from '../../src/utils/trainingFormat.js';

/** The head of an exercise's card in a session or a routine: handle, name and menu. */
const SortableExerciseHeader = ({ exerciseId, exercise, onShowMenu }) => {
    const navigation = useNavigation();
    return (
        <Row gap={0} style={styles.header}>
            <DragHandle />
            <Touchable
                accessibilityHint="Shows how to do it, and your progress"
                onPress={() => navigation.push(ROUTES.exercise, { exerciseId })}
                style={styles.names}
            >
                <AppText variant="section" tone="accent" role="heading">
                    {exercise.name}
                </AppText>
                <AppText variant="meta" tone="soft">
                    {describeExercise(exercise)}
                </AppText>
            </Touchable>
            <IconButton
                icon="ellipsis-horizontal"
                label={`${exercise.name} options`}
                tone="faint"
                size={20}
                onPress={onShowMenu}
            />
        </Row>
    );
};

const styles = StyleSheet.create({
    header: { paddingHorizontal: 4, paddingVertical: 8 },
    names: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});

export default SortableExerciseHeader;
