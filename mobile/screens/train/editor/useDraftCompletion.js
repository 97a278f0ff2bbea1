import {
    findDraftError,
    isTickedSet,
    isValidSet,
    listDraftSets,
} from '../../../../common/rules/training/sessionDraft.js';
import { useDialogs } from '../../../src/context/DialogHost.js';
import { useToaster } from '../../../src/context/ToastHost.js';
import { draftActions } from '../../../src/store/training/draftSlice.js';
import { formatCount } from '../../../src/utils/numberFormat.js';

/**
 * Returns a function that asks what to do with unticked sets, then calls `onComplete(applyChoice)`.
 * The draft is unchanged until `applyChoice()`, so the caller can still cancel without losing rows.
 * With nothing ticked it offers `discardOption`, if there is one.
 */
export const useDraftCompletion = (draftStore, { onComplete, discardOption }) => {
    const dialogs = useDialogs();
    const toaster = useToaster();

    const keepTickedSets = () => draftStore.dispatch(draftActions.untickedSetsRemoved());
    const keepValidSets = () => {
        draftStore.dispatch(draftActions.validSetsTicked());
        keepTickedSets();
    };

    return () => {
        const draft = draftStore.getState();
        const sets = listDraftSets(draft);
        const untickedSets = sets.filter((set) => !isTickedSet(set));
        const tickableCount = untickedSets.filter(isValidSet).length;
        const tickAllOption = tickableCount > 0 && {
            label: `Count ${formatCount(tickableCount, 'set')} as done`,
            variant: 'tinted',
            onPress: () => onComplete(keepValidSets),
        };
        const errorMessage = findDraftError(draft);

        if (errorMessage) {
            toaster.showError(errorMessage);
        } else if (untickedSets.length === sets.length) {
            dialogs.showConfirmation({
                title: 'No sets are ticked',
                message: "Only ticked sets are saved, so there's nothing to save yet.",
                options: [discardOption, tickAllOption],
                cancelLabel: 'Keep going',
            });
        } else if (untickedSets.length > 0) {
            dialogs.showConfirmation({
                title: `${formatCount(untickedSets.length, 'set')} not ticked`,
                message: 'Only ticked sets are saved.',
                options: [
                    { label: 'Save ticked sets only', onPress: () => onComplete(keepTickedSets) },
                    tickAllOption,
                ],
                cancelLabel: 'Keep going',
            });
        } else {
            onComplete(keepTickedSets);
        }
    };
};
