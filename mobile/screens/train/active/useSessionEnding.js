import { useNavigation } from '@react-navigation/native';
import { toDay } from '../../../../common/rules/days.js';
import { isStaleSession } from '../../../../common/rules/training/sessionDraft.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useDialogs } from '../../../src/context/DialogHost.js';
import { useMemberRuntime } from '../../../src/context/RuntimeContext.js';
import { finishSession } from '../../../src/store/training/actions.js';
import { draftActions } from '../../../src/store/training/draftSlice.js';
import { formatClockTime, formatShortDay } from '../../../src/utils/dateFormat.js';
import { useDraftCompletion } from '../editor/useDraftCompletion.js';

/** Finish and Discard for the active session, with the questions that each asks. */
export const useSessionEnding = (draftStore) => {
    const navigation = useNavigation();
    const dialogs = useDialogs();
    const { store, flush } = useMemberRuntime();

    const finishAt = (endedAt, applyChoice) => {
        applyChoice();
        const sessionId = store.dispatch(finishSession(endedAt));
        if (sessionId) {
            flush();
            navigation.replace(ROUTES.sessionSummary, { sessionId });
        }
    };

    const chooseEndTime = (applyChoice) => {
        const finishNow = () => finishAt(new Date().toISOString(), applyChoice);
        const draft = draftStore.getState();
        if (!isStaleSession(draft, Date.now())) {
            finishNow();
            return;
        }
        const { lastTickAt } = draft;
        const lastTickDay = formatShortDay(toDay(lastTickAt), toDay(Date.now()));
        dialogs.showConfirmation({
            title: 'When did you finish?',
            message: `This session has been open for hours. Last tick: ${lastTickDay}, ${formatClockTime(lastTickAt)}.`,
            options: [
                { label: 'At my last tick', onPress: () => finishAt(lastTickAt, applyChoice) },
                { label: 'Just now', variant: 'tinted', onPress: finishNow },
            ],
        });
    };

    const discardSession = () => {
        draftStore.dispatch(draftActions.draftClosed());
        navigation.goBack();
    };
    const discardOption = { label: 'Discard session', tone: 'danger', onPress: discardSession };

    return {
        requestFinish: useDraftCompletion(draftStore, { onComplete: chooseEndTime, discardOption }),
        requestDiscard: () =>
            dialogs.showConfirmation({
                title: 'Discard this session?',
                message: "Its sets won't be saved.",
                options: [discardOption],
                cancelLabel: 'Keep going',
            }),
    };
};
