import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { FEED_LIMITS, postSchema } from '../../../common/rules/feedSchemas.js';
import Button from '../../components/Button.js';
import FormField from '../../components/FormField.js';
import Screen from '../../components/Screen.js';
import { useToaster } from '../../src/context/ToastHost.js';
import { useSavePost } from '../../src/hooks/posts.js';
import { useSchemaForm } from '../../src/hooks/useSchemaForm.js';
import { useUnsavedChangesGuard } from '../../src/hooks/useUnsavedChangesGuard.js';
import { selectClub, selectUser } from '../../src/store/account.js';
import { selectIsOffline } from '../../src/store/status.js';
import { formatCount } from '../../src/utils/numberFormat.js';
import AuthorRow from '../shared/AuthorRow.js';
import EditorOfflineBanner from './EditorOfflineBanner.js';

/** Edits `route.params.post`, or writes a new announcement without it. */
const AnnouncementEditorScreen = ({ route }) => {
    const post = route.params?.post;
    const user = useSelector(selectUser);
    const club = useSelector(selectClub);
    const isOffline = useSelector(selectIsOffline);
    const toaster = useToaster();
    const savePost = useSavePost(post?.id);
    const { control, formState, submit, isSubmitting } = useSchemaForm({
        schema: postSchema,
        defaultValues: { body: post?.body ?? '' },
        fallbackErrorField: 'body',
        onSubmit: async ({ body }) => {
            await savePost(body);
            toaster.showSuccess(post ? 'Announcement updated' : 'Announcement posted');
            goBackUnguarded();
        },
    });
    const goBackUnguarded = useUnsavedChangesGuard(formState.isDirty);

    return (
        <Screen
            title={post ? 'Edit post' : 'New post'}
            banner={<EditorOfflineBanner />}
            footer={
                <Button
                    label={post ? 'Save changes' : 'Post'}
                    disabled={isOffline}
                    isLoading={isSubmitting}
                    onPress={submit}
                />
            }
        >
            <AuthorRow
                item={{ authorName: user.displayName, authorRole: user.role }}
                subtitle={`To everyone in ${club.name}`}
            />
            <FormField
                control={control}
                name="body"
                label="Announcement"
                placeholder="What does the club need to know?"
                hint={`Up to ${formatCount(FEED_LIMITS.postLength, 'character')}.`}
                multiline
                autoFocus
                lengthLimit={FEED_LIMITS.postLength}
                inputStyle={styles.input}
            />
        </Screen>
    );
};

const styles = StyleSheet.create({ input: { minHeight: 160 } });

export default AnnouncementEditorScreen;
