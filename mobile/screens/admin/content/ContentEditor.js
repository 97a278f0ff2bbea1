import { useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import Column from '../../../components/Column.js';
import Notice from '../../../components/Notice.js';
import Screen from '../../../components/Screen.js';
import { SECTION_GAP } from '../../../src/theme/index.js';
import EditorOfflineBanner from '../EditorOfflineBanner.js';
import { useContentEditor } from './useContentEditor.js';

/** Edits the lesson or pick `id`, or creates it if the club has none with that id. */
const ContentEditor = ({ contentType, id }) => {
    const { noun, Fields, Preview } = contentType;
    const editor = useContentEditor({ contentType, id });
    const scrollRef = useRef(null);
    const [isPreviewing, setIsPreviewing] = useState(false);

    const togglePreview = () => {
        Keyboard.dismiss();
        setIsPreviewing(!isPreviewing);
        scrollRef.current.scrollTo({ y: 0, animated: false });
    };

    const getSaveButtonProps = ({ published }) => ({
        disabled: editor.isDisabled,
        isLoading: editor.pendingPublished === published,
        onPress: () => {
            setIsPreviewing(false);
            editor.submitItem({ published });
        },
    });

    return (
        <Screen
            title={`${editor.isNew ? 'New' : 'Edit'} ${noun}`}
            sideWidth={78}
            trailing={
                <Button
                    label={isPreviewing ? 'Edit' : 'Preview'}
                    variant="plain"
                    onPress={togglePreview}
                    style={styles.previewButton}
                />
            }
            scrollRef={scrollRef}
            banner={<EditorOfflineBanner />}
            footer={
                <ButtonRow>
                    <Button
                        label={editor.isPublished ? 'Unpublish' : 'Save draft'}
                        variant="tinted"
                        {...getSaveButtonProps({ published: false })}
                    />
                    <Button
                        label={editor.isPublished ? 'Save' : 'Publish'}
                        {...getSaveButtonProps({ published: true })}
                    />
                </ButtonRow>
            }
        >
            {isPreviewing && <Preview values={editor.form.getValues()} />}
            {/* The fields stay mounted, so that a save from the preview can focus an invalid one. */}
            <Column gap={SECTION_GAP} style={isPreviewing && styles.hidden}>
                {editor.isRestored && (
                    <Notice
                        title="Picked up where you left off"
                        message="These changes are only on this phone until you save them."
                    />
                )}
                <Fields form={editor.form} />
                {!editor.isNew && (
                    <Button
                        label={`Delete ${noun}`}
                        icon="trash-outline"
                        variant="tinted"
                        tone="danger"
                        disabled={editor.isDisabled}
                        onPress={editor.confirmDeletion}
                    />
                )}
            </Column>
        </Screen>
    );
};

const styles = StyleSheet.create({
    previewButton: { paddingHorizontal: 8 },
    hidden: { display: 'none' },
});

export default ContentEditor;
