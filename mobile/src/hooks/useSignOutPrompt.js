import { useDialogs } from '../context/DialogHost.js';
import { useAppRuntime, useMemberRuntime } from '../context/RuntimeContext.js';
import { useToaster } from '../context/ToastHost.js';
import { selectHasEditorBackups } from '../store/editorBackups.js';
import { selectQueueLength } from '../store/logs/selectors.js';
import { selectPendingAttemptCount } from '../store/quizAttempts.js';
import { formatCount } from '../utils/numberFormat.js';

const describeSignOut = (state) => {
    const queueLength = selectQueueLength(state);
    const attemptCount = selectPendingAttemptCount(state);
    const unsyncedItems = [
        queueLength > 0 && `${formatCount(queueLength, 'change')} waiting to sync`,
        attemptCount > 0 && `${formatCount(attemptCount, 'quiz score')} waiting to be saved`,
        selectHasEditorBackups(state) && 'an unsaved lesson or pick',
        state.activeSession && 'a session in progress',
    ].filter(Boolean);
    if (unsyncedItems.length === 0) {
        return 'Everything is saved to your account. It comes back when you sign in again.';
    }
    return `You have ${unsyncedItems.join(' and ')}. This phone keeps that for you until you sign in here again, and nobody else can see it.`;
};

/** Returns a function that asks for confirmation, then signs out. */
export const useSignOutPrompt = () => {
    const runtime = useAppRuntime();
    const { store } = useMemberRuntime();
    const dialogs = useDialogs();
    const toaster = useToaster();
    const signOut = () => runtime.signOut().catch((error) => toaster.showError(error.message));
    return () =>
        dialogs.showConfirmation({
            title: 'Sign out?',
            message: describeSignOut(store.getState()),
            options: [{ label: 'Sign out', onPress: signOut }],
        });
};
