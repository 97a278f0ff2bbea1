import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EQUIPMENT_TYPES, MUSCLE_GROUPS } from '../../../../common/catalog/exercises.js';
import Column from '../../../components/Column.js';
import EmptyState from '../../../components/EmptyState.js';
import Row from '../../../components/Row.js';
import SearchField from '../../../components/SearchField.js';
import SearchResultList from '../../../components/SearchResultList.js';
import { GUTTER } from '../../../src/theme/index.js';
import FilterChip from './FilterChip.js';
import PickerRow from './PickerRow.js';
import { usePickerItems } from './usePickerItems.js';

/** The search field, filters and results. `onCreate` gets what the search says of a new exercise. */
const ExerciseSearch = ({ pickedIds, onToggle, onShowDetails, onCreate }) => {
    const [searchText, setSearchText] = useState('');
    const [muscleGroup, setMuscleGroup] = useState();
    const [equipment, setEquipment] = useState();
    const query = searchText.trim();
    const items = usePickerItems({ query, muscleGroup, equipment });

    const renderMatch = useCallback(
        (exercise) => (
            <PickerRow
                exercise={exercise}
                isPicked={pickedIds.includes(exercise.id)}
                onToggle={onToggle}
                onShowDetails={onShowDetails}
            />
        ),
        [pickedIds, onToggle, onShowDetails],
    );
    const createExercise = () => onCreate({ name: query, muscleGroup, equipment });

    return (
        <>
            <Column gap={6} style={styles.controls}>
                <SearchField label="Search exercises" value={searchText} onChange={setSearchText} />
                <Row isWrapping>
                    <FilterChip
                        title="Muscle group"
                        allLabel="All muscles"
                        choices={MUSCLE_GROUPS}
                        value={muscleGroup}
                        onChange={setMuscleGroup}
                    />
                    <FilterChip
                        title="Equipment"
                        allLabel="Any kit"
                        choices={EQUIPMENT_TYPES}
                        value={equipment}
                        onChange={setEquipment}
                    />
                </Row>
            </Column>
            <SearchResultList
                items={items}
                renderMatch={renderMatch}
                emptyState={
                    <EmptyState
                        icon="search"
                        title="No exercises match"
                        message="Try fewer words or another filter, or add it yourself."
                        action={{ label: 'Add my own exercise', onPress: createExercise }}
                    />
                }
            />
        </>
    );
};

const styles = StyleSheet.create({
    controls: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 6 },
});

export default ExerciseSearch;
