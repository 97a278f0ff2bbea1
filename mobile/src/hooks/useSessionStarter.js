import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { ROUTES } from '../../navigation/routes.js';
import { useDialogs } from '../context/DialogHost.js';
import { startSession } from '../store/training/actions.js';
import { draftActions } from '../store/training/draftSlice.js';
import { selectHasActiveSession } from '../store/training/selectors.js';

/** Returns `start(routine)`. If a session is already active, it offers to resume that one. */
export const useSessionStarter = () => {
    const store = useStore();
    const navigation = useNavigation();
    const dialogs = useDialogs();
    const openActiveSession = () =>
        navigation.navigate(ROUTES.activeSession, undefined, { pop: true });

    return (routine) => {
        const startNewSession = () => {
            store.dispatch(draftActions.draftClosed());
            store.dispatch(startSession(routine));
            openActiveSession();
        };
        if (!selectHasActiveSession(store.getState())) {
            startNewSession();
            return;
        }
        dialogs.showConfirmation({
            title: 'A session is already going',
            message: 'You can have one session at a time.',
            options: [
                { label: 'Resume that session', onPress: openActiveSession },
                {
                    label: 'Discard it and start this one',
                    variant: 'tinted',
                    tone: 'danger',
                    onPress: startNewSession,
                },
            ],
        });
    };
};
