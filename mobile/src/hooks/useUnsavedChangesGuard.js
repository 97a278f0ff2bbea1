import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../context/DialogHost.js';

/** Asks before leaving a screen with unsaved changes. Returns `goBackUnguarded`, for after a save. */
export const useUnsavedChangesGuard = (hasUnsavedChanges) => {
    const navigation = useNavigation();
    const dialogs = useDialogs();
    const isGuardDisabledRef = useRef(false);

    usePreventRemove(hasUnsavedChanges, ({ data }) => {
        const leaveScreen = () => navigation.dispatch(data.action);
        if (isGuardDisabledRef.current) {
            leaveScreen();
            return;
        }
        dialogs.showConfirmation({
            title: 'Leave without saving?',
            message: "Your changes here haven't been saved.",
            options: [{ label: 'Discard changes', tone: 'danger', onPress: leaveScreen }],
            cancelLabel: 'Keep editing',
        });
    });

    return () => {
        isGuardDisabledRef.current = true;
        navigation.goBack();
    };
};
