import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useToaster } from '../context/ToastHost.js';

/**
 * react-hook-form with a zod `schema`. `submit()` passes the parsed values to `onSubmit`. If that
 * throws, the server's errors appear at their fields and the input is kept. An error that names no
 * field appears at `fallbackErrorField`, or else in a toast.
 */
export const useSchemaForm = ({ schema, defaultValues, fallbackErrorField, onSubmit }) => {
    const toaster = useToaster();
    const form = useForm({ resolver: zodResolver(schema), defaultValues });
    const isSubmittingRef = useRef(false);

    const showError = (error) => {
        const fieldErrors = Object.entries(error.fields ?? {}).filter(
            ([path]) => path !== '' && form.getValues(path) !== undefined,
        );
        if (fieldErrors.length > 0) {
            fieldErrors.forEach(([path, message]) => form.setError(path, { message }));
        } else if (fallbackErrorField) {
            form.setError(fallbackErrorField, { message: error.message });
        } else {
            toaster.showError(error.message);
        }
    };

    // The ref stops a second tap that arrives before the button has redrawn as disabled.
    const submit = async () => {
        if (!isSubmittingRef.current) {
            isSubmittingRef.current = true;
            await form
                .handleSubmit((values) => onSubmit(values))()
                .catch(showError);
            isSubmittingRef.current = false;
        }
    };

    return { ...form, submit, isSubmitting: form.formState.isSubmitting };
};
