import { capitalize, cloneDeep, isEqual, pick } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useDialogs } from '../../../src/context/DialogHost.js';
import { useToaster } from '../../../src/context/ToastHost.js';
import {
    useContentDeletion,
    useContentQuery,
    useContentSave,
} from '../../../src/hooks/learning.js';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm.js';
import { useUnsavedChangesGuard } from '../../../src/hooks/useUnsavedChangesGuard.js';
import {
    editorBackupCleared,
    editorBackupSaved,
    selectEditorBackups,
} from '../../../src/store/editorBackups.js';
import { selectIsOffline } from '../../../src/store/status.js';
import { useDeletionPrompt } from '../useDeletionPrompt.js';

// The item was deleted or changed after the editor opened.
const CONFLICT_STATUSES = [404, 409];

const KEEP_BACKUP_PROMPT = {
    message: 'This phone can keep your changes until you come back to them.',
    keepLabel: 'Keep for later',
};

const describeSave = (noun, wasPublished, isPublished) => {
    if (wasPublished === isPublished) {
        return isPublished ? 'Changes saved' : 'Draft saved';
    }
    return `${capitalize(noun)} ${isPublished ? 'published' : 'unpublished'}`;
};

/** The form of one lesson or pick, backed up on the phone at each change. */
export const useContentEditor = ({ contentType, id }) => {
    const { collection, noun, schema, blankValues, deletionMessage } = contentType;
    const store = useStore();
    const dialogs = useDialogs();
    const toaster = useToaster();
    const isOffline = useSelector(selectIsOffline);
    const saveMutation = useContentSave(collection);
    const deleteMutation = useContentDeletion(collection, id);
    const { data: savedItems = [] } = useContentQuery(collection);
    const [openedItem] = useState(() => savedItems.find((item) => item.id === id));
    const [restoredBackup] = useState(() => selectEditorBackups(store.getState())[id]);
    const [hasUnsavedChanges, setHasUnsavedChanges] = useState(Boolean(restoredBackup));
    const [isBackedUp, setIsBackedUp] = useState(true);

    const pickEditedFields = (item) => pick(item, Object.keys(blankValues));
    const unchangedValues = pickEditedFields(openedItem ?? blankValues);
    const revision = (restoredBackup ?? openedItem)?.revision;
    const isPublished = Boolean(openedItem?.published);

    const clearBackup = () => store.dispatch(editorBackupCleared(id));
    const goBackUnguarded = useUnsavedChangesGuard(hasUnsavedChanges, {
        ...(isBackedUp && KEEP_BACKUP_PROMPT),
        onDiscard: clearBackup,
    });
    const closeEditor = (message) => {
        clearBackup();
        toaster.showSuccess(message);
        goBackUnguarded();
    };
    const confirmDeletion = useDeletionPrompt(noun, closeEditor);
    const showError = (error) => toaster.showError(error.message);

    const saveItem = async (item) => {
        await saveMutation.mutateAsync({ ...item, id });
        closeEditor(describeSave(noun, isPublished, item.published));
    };

    const confirmOverwrite = (values, conflictError) =>
        dialogs.showConfirmation({
            title: 'Save your version anyway?',
            message: `${conflictError.message} Saving puts your version in its place.`,
            options: [
                { label: 'Save my version', onPress: () => saveItem(values).catch(showError) },
            ],
            cancelLabel: 'Keep editing',
        });

    const form = useSchemaForm({
        schema,
        defaultValues: restoredBackup?.values ?? unchangedValues,
        onSubmit: (values) =>
            saveItem({ ...values, revision }).catch((error) => {
                if (!CONFLICT_STATUSES.includes(error.status)) {
                    throw error;
                }
                confirmOverwrite(values, error);
            }),
    });

    const backUpValues = useEffectEvent((formValues) => {
        // The store freezes what it is given, and the form mutates its own values.
        const values = cloneDeep(pickEditedFields(formValues));
        const hasChanges = !isEqual(values, unchangedValues);
        setHasUnsavedChanges(hasChanges);
        if (hasChanges) {
            store.dispatch(editorBackupSaved({ id, collection, revision, values }));
            // The store refuses an oversize backup.
            setIsBackedUp(selectEditorBackups(store.getState())[id]?.values === values);
        } else {
            clearBackup();
        }
    });
    const { subscribe } = form;
    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback: ({ values }) => backUpValues(values),
            }),
        [subscribe],
    );

    return {
        form,
        isPublished,
        isNew: !openedItem,
        isRestored: Boolean(restoredBackup),
        isDisabled: isOffline || saveMutation.isPending || deleteMutation.isPending,
        /** The `published` value of the save in flight, if there is one. */
        pendingPublished: saveMutation.isPending ? saveMutation.variables.published : undefined,
        submitItem: ({ published }) => {
            form.setValue('published', published);
            return form.submit();
        },
        confirmDeletion: () =>
            confirmDeletion({ mutation: deleteMutation, message: deletionMessage }),
    };
};
