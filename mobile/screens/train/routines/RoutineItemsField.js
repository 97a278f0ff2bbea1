import { useEffect } from 'react';
import { v4 as createUuid } from 'uuid';
import Column from '../../../components/Column.js';
import EmptyState from '../../../components/EmptyState.js';
import FieldFrame from '../../../components/FieldFrame.js';
import SortableColumn from '../../../components/SortableColumn.js';
import { useDialogs } from '../../../src/context/DialogHost.js';
import { useToaster } from '../../../src/context/ToastHost.js';
import { useExercisePicker } from '../../../src/hooks/useExercisePicker.js';
import { ROW_GAP } from '../../../src/theme/index.js';
import AddExercisesButton from '../AddExercisesButton.js';
import { createMoveOptions } from '../moveOptions.js';
import RoutineItemCard from './RoutineItemCard.js';

const DEFAULT_SET_COUNT = 3;

/** An exercise can appear twice in a routine, so each item needs a key of its own to be sorted by. */
export const addItemKey = (item) => ({ ...item, key: createUuid() });

/** The routine's ordered exercises. `value` is a list of items with keys. */
const RoutineItemsField = ({ value: items, onChange, error, scrollRef }) => {
    const dialogs = useDialogs();
    const toaster = useToaster();
    const keys = items.map(({ key }) => key);
    const findItem = (key) => items.find((item) => item.key === key);

    // Undo restores the whole list, so any later change withdraws it.
    const changeItems = (nextItems) => {
        toaster.dismissUndo();
        onChange(nextItems);
    };
    useEffect(() => toaster.dismissUndo, [toaster]);

    const reorderItems = (orderedKeys) => changeItems(orderedKeys.map(findItem));
    const changeSets = (key, defaultSets) =>
        changeItems(items.map((item) => (item.key === key ? { ...item, defaultSets } : item)));
    const showPicker = useExercisePicker(({ exerciseIds }) => {
        const newItems = exerciseIds.map((exerciseId) => ({
            exerciseId,
            defaultSets: DEFAULT_SET_COUNT,
        }));
        changeItems([...items, ...newItems.map(addItemKey)]);
    });

    const showItemMenu = (key, exercise) => {
        const removeItem = () => {
            changeItems(items.filter((item) => item.key !== key));
            toaster.showUndo(`${exercise.name} removed`, () => onChange(items));
        };
        dialogs.showMenu({
            title: exercise.name,
            options: [
                ...createMoveOptions(keys, key, reorderItems),
                {
                    label: 'Remove exercise',
                    icon: 'trash-outline',
                    tone: 'danger',
                    onPress: removeItem,
                },
            ],
        });
    };

    const renderCard = ({ item: key }) =>
        findItem(key) && (
            <RoutineItemCard
                item={findItem(key)}
                onChangeSets={(defaultSets) => changeSets(key, defaultSets)}
                onShowMenu={(exercise) => showItemMenu(key, exercise)}
            />
        );

    return (
        <FieldFrame error={error}>
            <Column gap={ROW_GAP}>
                {items.length === 0 ? (
                    <EmptyState
                        icon="list"
                        title="No exercises yet"
                        message="Add them in the order that you like to do them."
                    />
                ) : (
                    <SortableColumn
                        keys={keys}
                        renderItem={renderCard}
                        onReorder={reorderItems}
                        scrollRef={scrollRef}
                    />
                )}
                <AddExercisesButton exerciseCount={items.length} showPicker={showPicker} />
            </Column>
        </FieldFrame>
    );
};

export default RoutineItemsField;
