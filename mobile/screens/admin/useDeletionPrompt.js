import { capitalize } from 'es-toolkit';
import { useDialogs } from '../../src/context/DialogHost.js';
import { useToaster } from '../../src/context/ToastHost.js';

const DEFAULT_OPTIONS = [{ label: 'Delete for everyone' }];

/**
 * Returns `confirmDeletion({ mutation, message, options })`. An option is Button props and the
 * `scope` to pass to `mutation`. On success it calls `closeEditor(toastMessage)`.
 */
export const useDeletionPrompt = (noun, closeEditor) => {
    const dialogs = useDialogs();
    const toaster = useToaster();
    const runDeletion = (mutation, scope) =>
        mutation.mutateAsync(scope).then(
            () => closeEditor(`${capitalize(noun)} deleted`),
            (error) => toaster.showError(error.message),
        );

    return ({ mutation, message, options = DEFAULT_OPTIONS }) =>
        dialogs.showConfirmation({
            title: `Delete this ${noun}?`,
            message,
            options: options.map(({ scope, ...buttonProps }) => ({
                ...buttonProps,
                tone: 'danger',
                onPress: () => runDeletion(mutation, scope),
            })),
        });
};
