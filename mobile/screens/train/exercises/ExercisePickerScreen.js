import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EQUIPMENT_TYPES, MUSCLE_GROUPS } from '../../../../common/catalog/exercises.js';
import { prepareExerciseSearch } from '../../../../common/catalog/search.js';
import BottomSheet from '../../../components/BottomSheet.js';
import Button from '../../../components/Button.js';
import Column from '../../../components/Column.js';
import EmptyState from '../../../components/EmptyState.js';
import IconButton from '../../../components/IconButton.js';
import ItemList from '../../../components/ItemList.js';
import ListHeading from '../../../components/ListHeading.js';
import Notice from '../../../components/Notice.js';
import Row from '../../../components/Row.js';
import Screen from '../../../components/Screen.js';
import SearchField from '../../../components/SearchField.js';
import { GUTTER } from '../../../src/theme/index.js';
import CustomExerciseForm from './CustomExerciseForm.js';
import FilterChip from './FilterChip.js';
import InstructionsSheet from './InstructionsSheet.js';
import PickerRow from './PickerRow.js';
import { usePickedExercises } from './usePickedExercises.js';
import { usePickerItems } from './usePickerItems.js';

const getItemType = (item) => (item.heading ? 'heading' : 'exercise');

const ExercisePickerScreen = ({ navigation }) => {
    const listRef = useRef(null);
    const [query, setQuery] = useState('');
    const [muscleGroup, setMuscleGroup] = useState();
    const [equipment, setEquipment] = useState();
    const [sheetExercise, setSheetExercise] = useState(null);
    const items = usePickerItems({ query, muscleGroup, equipment });
    const { exerciseIds, toggleExercise, isReplacing, isFull } = usePickedExercises();

    useEffect(() => navigation.addListener('transitionEnd', prepareExerciseSearch), [navigation]);
    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [query, muscleGroup, equipment]);

    const closeSheet = () => setSheetExercise(null);
    const showNewExerciseForm = () =>
        setSheetExercise({
            name: query.trim(),
            muscleGroup: muscleGroup ?? 'Full body',
            equipment: equipment ?? 'Other',
            measure: 'weight',
        });
    const handleExerciseSaved = (exerciseId) => {
        closeSheet();
        if (!sheetExercise.id) {
            toggleExercise(exerciseId);
        }
    };

    const renderItem = ({ item }) =>
        item.heading ? (
            <ListHeading title={item.heading} />
        ) : (
            <PickerRow
                exercise={item}
                isPicked={exerciseIds.includes(item.id)}
                onToggle={toggleExercise}
                onShowDetails={setSheetExercise}
            />
        );

    const footer = !isReplacing && exerciseIds.length > 0 && (
        <>
            {isFull && <Notice message="That's as many exercises as will fit." />}
            <Button
                label={`Done · ${exerciseIds.length} added`}
                onPress={() => navigation.goBack()}
            />
        </>
    );

    return (
        <Screen
            title={isReplacing ? 'Replace exercise' : 'Add exercises'}
            trailing={<IconButton icon="add" label="New exercise" onPress={showNewExerciseForm} />}
            footer={footer}
            isScrollable={false}
        >
            <Column gap={6} style={styles.controls}>
                <SearchField label="Search exercises" value={query} onChange={setQuery} />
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
            <ItemList
                ref={listRef}
                isFlush
                data={items}
                renderItem={renderItem}
                getItemType={getItemType}
                ListEmptyComponent={
                    <EmptyState
                        icon="search"
                        title="No exercises match"
                        message="Try fewer words or another filter, or add it yourself."
                        action={{ label: 'Add my own exercise', onPress: showNewExerciseForm }}
                    />
                }
            />
            {sheetExercise?.instructions && (
                <InstructionsSheet exercise={sheetExercise} onClose={closeSheet} />
            )}
            {sheetExercise && !sheetExercise.instructions && (
                <BottomSheet title="Your own exercise" onClose={closeSheet}>
                    <CustomExerciseForm
                        exercise={sheetExercise}
                        onSaved={handleExerciseSaved}
                        onArchived={closeSheet}
                    />
                </BottomSheet>
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    controls: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 6 },
});

export default ExercisePickerScreen;
