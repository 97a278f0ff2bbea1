import { useMutation } from '@tanstack/react-query';
import { useApiClient } from '../context/RuntimeContext.js';
import { useToaster } from '../context/ToastHost.js';

/** A mutation of `sendRequest(apiClient, variables)` that shows its outcome in a toast. */
export const useToastingMutation = (sendRequest, { successMessage, onSettled }) => {
    const apiClient = useApiClient();
    const toaster = useToaster();
    return useMutation({
        mutationFn: (variables) => sendRequest(apiClient, variables),
        onSuccess: () => toaster.showSuccess(successMessage),
        onError: (error) => toaster.showError(error.message),
        onSettled,
    });
};
