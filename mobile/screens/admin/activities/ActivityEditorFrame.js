import { capitalize } from 'es-toolkit';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button.js';
import IconButton from '../../../components/IconButton.js';
import Screen from '../../../components/Screen.js';
import { useToaster } from '../../../src/context/ToastHost.js';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm.js';
import { useUnsavedChangesGuard } from '../../../src/hooks/useUnsavedChangesGuard.js';
import { selectIsOffline } from '../../../src/store/status.js';
import EditorOfflineBanner from '../EditorOfflineBanner.js';
import { useDeletionPrompt } from '../useDeletionPrompt.js';

/**
 * The screen, form, Save and Delete of an event or challenge. `children(form)` renders the fields.
 * `deletion` is the argument of `confirmDeletion`, and is absent for a new item.
 */
const ActivityEditorFrame = ({ noun, schema, defaultValues, saveMutation, deletion, children }) => {
    const toaster = useToaster();
    const isOffline = useSelector(selectIsOffline);
    const form = useSchemaForm({
        schema,
        defaultValues,
        onSubmit: async (values) => {
            await saveMutation.mutateAsync(values);
            closeEditor(`${capitalize(noun)} saved`);
        },
    });
    const goBackUnguarded = useUnsavedChangesGuard(form.formState.isDirty);

    const closeEditor = (message) => {
        toaster.showSuccess(message);
        goBackUnguarded();
    };
    const confirmDeletion = useDeletionPrompt(noun, closeEditor);

    const isDisabled = isOffline || deletion?.mutation.isPending;
    const deleteButton = deletion && (
        <IconButton
            icon="trash-outline"
            label={`Delete ${noun}`}
            tone="danger"
            disabled={isDisabled || form.isSubmitting}
            onPress={() => confirmDeletion(deletion)}
        />
    );
    return (
        <Screen
            title={`${deletion ? 'Edit' : 'New'} ${noun}`}
            trailing={deleteButton}
            banner={<EditorOfflineBanner />}
            footer={
                <Button
                    label={`Save ${noun}`}
                    disabled={isDisabled}
                    isLoading={form.isSubmitting}
                    onPress={form.submit}
                />
            }
        >
            {children(form)}
        </Screen>
    );
};

export default ActivityEditorFrame;
