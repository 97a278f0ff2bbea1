import { useState } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { RECORD_LIMITS, recordSchemas } from '../../../../common/rules/recordSchemas.js';
import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import FormField from '../../../components/FormField.js';
import IconButton from '../../../components/IconButton.js';
import Screen from '../../../components/Screen.js';
import { useDialogs } from '../../../src/context/DialogHost.js';
import { useToaster } from '../../../src/context/ToastHost.js';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm.js';
import { useSessionStarter } from '../../../src/hooks/useSessionStarter.js';
import { useUnsavedChangesGuard } from '../../../src/hooks/useUnsavedChangesGuard.js';
import { deleteRecord, saveRecord } from '../../../src/store/logs/actions.js';
import { selectRecord } from '../../../src/store/logs/selectors.js';
import SortableScrollView from '../SortableScrollView.js';
import RoutineItemsField, { addItemKey } from './RoutineItemsField.js';

const BLANK_ROUTINE = { name: '', items: [] };

const routineFormSchema = recordSchemas.routine.refine(({ items }) => items.length > 0, {
    path: ['items'],
    error: 'Add at least one exercise.',
});

/** Edits `route.params.routine`, which has an id only if it is already saved. */
const RoutineEditorScreen = ({ route }) => {
    const { routine = BLANK_ROUTINE, isStarter = false } = route.params ?? {};
    const dispatch = useDispatch();
    const dialogs = useDialogs();
    const toaster = useToaster();
    const scrollRef = useAnimatedRef();
    const startSession = useSessionStarter();
    const [routineId] = useState(() => routine.id ?? createUuid());
    const [defaultValues] = useState(() => ({
        name: routine.name,
        items: routine.items.map(addItemKey),
    }));
    const isSaved = useSelector((state) => Boolean(selectRecord(state, 'routine', routineId)));

    const form = useSchemaForm({
        schema: routineFormSchema,
        defaultValues,
        onSubmit: (data) => {
            dispatch(saveRecord('routine', data, routineId));
            toaster.showSuccess('Routine saved');
            goBackUnguarded();
        },
    });
    const goBackUnguarded = useUnsavedChangesGuard(form.formState.isDirty);

    const saveAndStart = form.handleSubmit((data) => {
        const id = dispatch(saveRecord('routine', data, routineId));
        form.reset(form.getValues());
        startSession({ ...data, id });
    });

    // Saving a starter hides the other starters, so trying one unchanged does not save it.
    const startRoutine = () =>
        isStarter && !isSaved && !form.formState.isDirty ? startSession(routine) : saveAndStart();

    const removeRoutine = () => {
        dispatch(deleteRecord('routine', routineId));
        toaster.showSuccess('Routine deleted');
        goBackUnguarded();
    };
    const confirmDeletion = () =>
        dialogs.showConfirmation({
            title: 'Delete this routine?',
            message: 'The sessions that you did with it stay in your history.',
            options: [{ label: 'Delete', tone: 'danger', onPress: removeRoutine }],
        });

    const unsavedTitle = isStarter ? 'Starter routine' : 'New routine';
    return (
        <Screen
            title={isSaved ? 'Edit routine' : unsavedTitle}
            trailing={
                isSaved && (
                    <IconButton
                        icon="trash-outline"
                        label="Delete routine"
                        tone="danger"
                        onPress={confirmDeletion}
                    />
                )
            }
            footer={
                <ButtonRow>
                    <Button label="Start" icon="play" variant="tinted" onPress={startRoutine} />
                    <Button label="Save" onPress={form.submit} />
                </ButtonRow>
            }
            isScrollable={false}
        >
            <SortableScrollView ref={scrollRef}>
                <FormField
                    control={form.control}
                    name="name"
                    label="Routine name"
                    placeholder="Push day"
                    icon="pricetag-outline"
                    lengthLimit={RECORD_LIMITS.nameLength.max}
                />
                <FormField
                    as={RoutineItemsField}
                    control={form.control}
                    name="items"
                    scrollRef={scrollRef}
                />
            </SortableScrollView>
        </Screen>
    );
};

export default RoutineEditorScreen;
