import { useState, useSyncExternalStore } from 'react';
import { Provider as StoreProvider, useStore } from 'react-redux';
import Button from '../../../components/Button.js';
import Screen from '../../../components/Screen.js';
import { useToaster } from '../../../src/context/ToastHost.js';
import { useUnsavedChangesGuard } from '../../../src/hooks/useUnsavedChangesGuard.js';
import { saveDraft } from '../../../src/store/training/actions.js';
import { createEditorStore } from '../../../src/store/training/editorStore.js';
import { DraftStoreContext } from '../editor/draftStore.js';
import SessionEditor from '../editor/SessionEditor.js';
import { useDraftCompletion } from '../editor/useDraftCompletion.js';
import SessionTimeFields from './SessionTimeFields.js';

/** Edits the finished session `sessionId`, or logs a forgotten one on `date`. */
const SessionEditorScreen = ({ route }) => {
    const store = useStore();
    const toaster = useToaster();
    const [draftStore] = useState(() => createEditorStore(store.getState(), route.params));
    const [initialDraft] = useState(draftStore.getState);
    const hasChanges = useSyncExternalStore(
        draftStore.subscribe,
        () => draftStore.getState() !== initialDraft,
    );
    const goBackUnguarded = useUnsavedChangesGuard(hasChanges);

    const requestSave = useDraftCompletion(draftStore, {
        onComplete: (applyChoice) => {
            applyChoice();
            store.dispatch(saveDraft(draftStore.getState()));
            toaster.showSuccess('Session saved');
            goBackUnguarded();
        },
    });

    return (
        <StoreProvider context={DraftStoreContext} store={draftStore}>
            <Screen
                title={route.params.sessionId ? 'Edit session' : 'Log a past session'}
                footer={<Button label="Save session" onPress={requestSave} />}
                isScrollable={false}
            >
                <SessionEditor header={<SessionTimeFields />} />
            </Screen>
        </StoreProvider>
    );
};

export default SessionEditorScreen;
