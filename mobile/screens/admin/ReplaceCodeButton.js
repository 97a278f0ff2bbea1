import { useSelector } from 'react-redux';
import Button from '../../components/Button.js';
import { useDialogs } from '../../src/context/DialogHost.js';
import { useInviteCodeReplacement } from '../../src/hooks/members.js';
import { selectIsOffline } from '../../src/store/status.js';

const ReplaceCodeButton = () => {
    const dialogs = useDialogs();
    const isOffline = useSelector(selectIsOffline);
    const replacement = useInviteCodeReplacement();
    const confirmReplacement = () =>
        dialogs.showConfirmation({
            title: 'Replace the invite code?',
            message: 'The old code stops working. Everyone who has joined stays in the club.',
            options: [{ label: 'Get a new code', onPress: () => replacement.mutate() }],
        });
    return (
        <Button
            label="Replace code"
            variant="plain"
            disabled={isOffline}
            isLoading={replacement.isPending}
            onPress={confirmReplacement}
        />
    );
};

export default ReplaceCodeButton;
