import { useNavigation } from '@react-navigation/native';
import { capitalize } from 'es-toolkit';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button.js';
import IconButton from '../../../components/IconButton.js';
import Screen from '../../../components/Screen.js';
import { useDialogs } from '../../../src/context/DialogHost.js';
import { useToaster } from '../../../src/context/ToastHost.js';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm.js';
import { useUnsavedChangesGuard } from '../../../src/hooks/useUnsavedChangesGuard.js';
import { selectIsOffline } from '../../../src/store/status.js';
import OfflineBanner from '../../shared/OfflineBanner.js';

/**
 * The screen, form, Save and Delete of an event or challenge. `children(form)` renders the fields.
 * `deletion` is `{ mutation, message, options: [{ label, scope }] }`, and is absent for a new item.
 */
const ActivityEditorFrame = ({ noun, schema, defaultValues, saveMutation, deletion, children }) => {
    const navigation = useNavigation();
    const dialogs = useDialogs();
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
        // The admin may have left while the request was pending.
        if (navigation.isFocused()) {
            goBackUnguarded();
        }
    };

    const deleteItem = async (scope) => {
        try {
            await deletion.mutation.mutateAsync(scope);
        } catch (error) {
            // After a 404 the item is gone all the same, perhaps by an attempt whose answer was lost.
            if (error.status !== 404) {
                toaster.showError(error.message);
                return;
            }
        }
        closeEditor(`${capitalize(noun)} deleted`);
    };

    const confirmDeletion = () =>
        dialogs.showConfirmation({
            title: `Delete this ${noun}?`,
            message: deletion.message,
            options: deletion.options.map(({ label, scope }) => ({
                label,
                tone: 'danger',
                onPress: () => deleteItem(scope),
            })),
        });

    const isDisabled = isOffline || deletion?.mutation.isPending;
    const deleteButton = deletion && (
        <IconButton
            icon="trash-outline"
            label={`Delete ${noun}`}
            tone="danger"
            disabled={isDisabled || form.isSubmitting}
            onPress={confirmDeletion}
        />
    );
    return (
        <Screen
            title={`${deletion ? 'Edit' : 'New'} ${noun}`}
            trailing={deleteButton}
            banner={<OfflineBanner message="Saving needs a connection. Your changes stay here." />}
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
