import { useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { FEED_LIMITS, commentSchema } from '../../../../common/rules/feedSchemas.js';
import IconButton from '../../../components/IconButton.js';
import TextField from '../../../components/TextField.js';
import { useSendComment } from '../../../src/hooks/comments.js';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm.js';
import { useUnsavedChangesGuard } from '../../../src/hooks/useUnsavedChangesGuard.js';
import { selectIsOffline } from '../../../src/store/status.js';
import { CONTROL_HEIGHT, usePalette } from '../../../src/theme/index.js';

const LEAVE_PROMPT = {
    title: 'Leave without sending?',
    message: "Your comment hasn't been sent yet.",
    discardLabel: 'Discard comment',
    cancelLabel: 'Go back to it',
};

const CommentComposer = ({ postId, onSent }) => {
    const palette = usePalette();
    const isOffline = useSelector(selectIsOffline);
    const sendComment = useSendComment(postId);
    const { control, getValues, setValue, submit, isSubmitting } = useSchemaForm({
        schema: commentSchema,
        defaultValues: { body: '' },
        fallbackErrorField: 'body',
        onSubmit: async ({ body }) => {
            await sendComment(body);
            // Whatever was typed while the request was in flight stays in the field.
            setValue('body', getValues('body').replace(body, '').trimStart());
            onSent();
        },
    });
    const { field, fieldState } = useController({ control, name: 'body' });
    const hasText = field.value.trim() !== '';
    useUnsavedChangesGuard(hasText, LEAVE_PROMPT);

    return (
        <TextField
            aria-label="Your comment"
            placeholder={isOffline ? "You're offline" : 'Add a kind comment'}
            multiline
            value={field.value}
            onChange={field.onChange}
            error={hasText ? fieldState.error?.message : undefined}
            lengthLimit={FEED_LIMITS.commentLength}
            inputStyle={styles.input}
            action={
                isSubmitting ? (
                    <ActivityIndicator aria-label="Sending" color={palette.brand} />
                ) : (
                    <IconButton
                        icon="arrow-up-circle"
                        label="Send comment"
                        tone="brand"
                        size={34}
                        disabled={isOffline || !hasText}
                        onPress={submit}
                        style={styles.sendButton}
                    />
                )
            }
        />
    );
};

const styles = StyleSheet.create({
    input: { minHeight: CONTROL_HEIGHT - 2, maxHeight: 120, paddingVertical: 15 },
    sendButton: { alignSelf: 'flex-end', marginBottom: 3, marginHorizontal: -10 },
});

export default CommentComposer;
