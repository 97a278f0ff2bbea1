import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../context/DialogHost.js';

/**
 * Asks before leaving a screen with unsaved changes. Returns `goBackUnguarded`, for after a save.
 * `keepLabel` adds an option that leaves without calling `onDiscard`.
 */
export const useUnsavedChangesGuard = (
    hasUnsavedChanges,
    {
        title = 'Leave without saving?',
        message = "Your changes here haven't been saved.",
        discardLabel = 'Discard changes',
        cancelLabel = 'Keep editing',
        keepLabel,
        onDiscard,
    } = {},
) => {
    const navigation = useNavigation();
    const dialogs = useDialogs();
    const isGuardDisabledRef = useRef(false);

    usePreventRemove(hasUnsavedChanges, ({ data }) => {
        const leaveScreen = () => navigation.dispatch(data.action);
        if (isGuardDisabledRef.current) {
            leaveScreen();
            return;
        }
        const discardAndLeave = () => {
            onDiscard?.();
            leaveScreen();
        };
        dialogs.showConfirmation({
            title,
            message,
            options: [
                keepLabel && { label: keepLabel, onPress: leaveScreen },
                { label: discardLabel, tone: 'danger', onPress: discardAndLeave },
            ],
            cancelLabel,
        });
    });

    return () => {
        // If the member left while a save was pending, going back would close another screen.
        if (navigation.isFocused()) {
            isGuardDisabledRef.current = true;
            navigation.goBack();
        }
    };
};
