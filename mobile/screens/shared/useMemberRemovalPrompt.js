import { useDialogs } from '../../src/context/DialogHost.js';
import { useMemberRemoval } from '../../src/hooks/members.js';

/** Returns `confirmRemoval({ id, displayName })`, which asks before removing that member. */
export const useMemberRemovalPrompt = () => {
    const dialogs = useDialogs();
    const removal = useMemberRemoval();
    return ({ id, displayName }) =>
        dialogs.showConfirmation({
            title: `Remove ${displayName}?`,
            message:
                "They keep their own logs. The invite code changes, so they can't rejoin with the old one.",
            options: [
                {
                    label: 'Remove from club',
                    tone: 'danger',
                    onPress: () => removal.mutate({ memberId: id, comments: 'keep' }),
                },
                {
                    label: 'Remove and delete their comments',
                    variant: 'tinted',
                    tone: 'danger',
                    onPress: () => removal.mutate({ memberId: id, comments: 'delete' }),
                },
            ],
        });
};
