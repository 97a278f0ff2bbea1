import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import Column from '../../../components/Column.js';
import EmptyState from '../../../components/EmptyState.js';
import SortableColumn from '../../../components/SortableColumn.js';
import { useDialogs } from '../../../src/context/DialogHost.js';
import { useToaster } from '../../../src/context/ToastHost.js';
import { draftActions } from '../../../src/store/training/draftSlice.js';
import { ROW_GAP } from '../../../src/theme/index.js';
import AddExercisesButton from '../AddExercisesButton.js';
import InstructionsSheet from '../exercises/InstructionsSheet.js';
import SortableScrollView from '../SortableScrollView.js';
import { selectExerciseKeys } from './draftSelectors.js';
import { useDraftSelector, useDraftStore } from './draftStore.js';
import { createEditorMenus } from './editorMenus.js';
import ExerciseCard from './ExerciseCard.js';
import PlateSheet from './PlateSheet.js';
import RestLengthSheet from './RestLengthSheet.js';
import SessionTextFields from './SessionTextFields.js';
import { useDraftExercisePicker } from './useDraftExercisePicker.js';

const FIRST_RENDER_CARD_COUNT = 3;

const SHEETS_BY_NAME = {
    instructions: InstructionsSheet,
    plates: PlateSheet,
    restLength: RestLengthSheet,
};

/** Edits the draft in DraftStoreContext. With `getRestSeconds(exerciseId)`, a tick starts a rest. */
const SessionEditor = ({ header, footer, getRestSeconds }) => {
    const draftStore = useDraftStore();
    const dialogs = useDialogs();
    const toaster = useToaster();
    const scrollRef = useAnimatedRef();
    const exerciseKeys = useDraftSelector(selectExerciseKeys, shallowEqual);
    // The screen opens with the cards that fill it. The others mount after that first paint.
    const cardCount = useDeferredValue(Infinity, FIRST_RENDER_CARD_COUNT);
    const showPicker = useDraftExercisePicker();
    const [sheet, showSheet] = useState(null);
    const Sheet = SHEETS_BY_NAME[sheet?.name];

    const hasRestTimer = Boolean(getRestSeconds);
    const menus = useMemo(
        () =>
            createEditorMenus({
                draftStore,
                dialogs,
                toaster,
                showPicker,
                showSheet,
                hasRestTimer,
            }),
        [draftStore, dialogs, toaster, showPicker, hasRestTimer],
    );
    const renderCard = useCallback(
        ({ item }) => (
            <ExerciseCard exerciseKey={item} menus={menus} getRestSeconds={getRestSeconds} />
        ),
        [menus, getRestSeconds],
    );
    // An Undo must not outlive the draft that it would change.
    useEffect(() => toaster.dismissUndo, [toaster]);

    return (
        <SortableScrollView ref={scrollRef}>
            {header}
            <Column gap={ROW_GAP}>
                {exerciseKeys.length === 0 ? (
                    <EmptyState
                        icon="barbell-outline"
                        title="What's first?"
                        message="Add an exercise, then tick each set as you go."
                    />
                ) : (
                    <SortableColumn
                        keys={exerciseKeys.slice(0, cardCount)}
                        renderItem={renderCard}
                        onReorder={(keys) =>
                            draftStore.dispatch(draftActions.exercisesReordered(keys))
                        }
                        scrollRef={scrollRef}
                    />
                )}
                <AddExercisesButton exerciseCount={exerciseKeys.length} showPicker={showPicker} />
            </Column>
            {exerciseKeys.length > 0 && <SessionTextFields />}
            {footer}
            {Sheet && <Sheet {...sheet} onClose={() => showSheet(null)} />}
        </SortableScrollView>
    );
};

export default SessionEditor;
