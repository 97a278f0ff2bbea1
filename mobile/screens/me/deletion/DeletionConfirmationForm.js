import { DELETION_WORD, deletionFormSchema } from '../../../../common/rules/accountSchemas.js';
import Button from '../../../components/Button.js';
import FormField from '../../../components/FormField.js';
import { useAppRuntime } from '../../../src/context/RuntimeContext.js';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm.js';

// The request may have arrived although its response didn't, so this promises neither outcome.
const NO_RESPONSE_MESSAGE =
    "Deleting your account needs a connection, and the server didn't answer. Try again when you're online.";

const DeletionConfirmationForm = ({ successorId }) => {
    const runtime = useAppRuntime();
    const { control, submit, isSubmitting } = useSchemaForm({
        schema: deletionFormSchema,
        defaultValues: { confirmation: '' },
        onSubmit: () =>
            runtime.deleteAccount({ successorId }).catch((error) => {
                throw error.isOffline ? new Error(NO_RESPONSE_MESSAGE, { cause: error }) : error;
            }),
    });

    return (
        <>
            <FormField
                control={control}
                name="confirmation"
                label={`Type ${DELETION_WORD} to confirm`}
                icon="warning-outline"
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
            />
            <Button
                label="Delete for good"
                tone="danger"
                onPress={submit}
                isLoading={isSubmitting}
            />
        </>
    );
};

export default DeletionConfirmationForm;
