import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { RECORD_LIMITS } from '../../../../common/rules/recordSchemas.js';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import { selectExercise } from '../../../src/store/training/selectors.js';
import { TABULAR_FIGURES } from '../../../src/theme/index.js';
import { formatCount } from '../../../src/utils/numberFormat.js';
import SortableExerciseHeader from '../SortableExerciseHeader.js';

const RoutineItemCard = ({ item, onChangeSets, onShowMenu }) => {
    const { exerciseId, defaultSets } = item;
    const exercise = useSelector((state) => selectExercise(state, exerciseId));
    return (
        <Card style={styles.card}>
            <SortableExerciseHeader
                exerciseId={exerciseId}
                exercise={exercise}
                onShowMenu={() => onShowMenu(exercise)}
            />
            <Row gap={0} style={styles.stepper}>
                <IconButton
                    icon="remove-circle-outline"
                    label={`One set fewer of ${exercise.name}`}
                    tone="accent"
                    size={28}
                    disabled={defaultSets <= RECORD_LIMITS.defaultSets.min}
                    onPress={() => onChangeSets(defaultSets - 1)}
                />
                <AppText variant="rowTitle" isCentered aria-live="polite" style={styles.count}>
                    {formatCount(defaultSets, 'set')}
                </AppText>
                <IconButton
                    icon="add-circle-outline"
                    label={`One set more of ${exercise.name}`}
                    tone="accent"
                    size={28}
                    disabled={defaultSets >= RECORD_LIMITS.defaultSets.max}
                    onPress={() => onChangeSets(defaultSets + 1)}
                />
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0 },
    stepper: { marginTop: -8, marginBottom: 4, marginLeft: 38 },
    count: { minWidth: 60, ...TABULAR_FIGURES },
});

export default RoutineItemCard;
