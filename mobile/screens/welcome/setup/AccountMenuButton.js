import IconButton from '../../../components/IconButton.js';
import { useDialogs } from '../../../src/context/DialogHost.js';
import { useSignOutPrompt } from '../../../src/hooks/useSignOutPrompt.js';

const AccountMenuButton = () => {
    const dialogs = useDialogs();
    const promptSignOut = useSignOutPrompt();
    const showMenu = () =>
        dialogs.showMenu({
            title: 'Your account',
            options: [{ label: 'Sign out', icon: 'log-out-outline', onPress: promptSignOut }],
        });
    return <IconButton icon="person-circle-outline" label="Your account" onPress={showMenu} />;
};

export default AccountMenuButton;
