import { useNavigation } from '@react-navigation/native';
import IconButton from '../../../components/IconButton.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useDialogs } from '../../../src/context/DialogHost.js';
import { useSignOutPrompt } from '../../../src/hooks/useSignOutPrompt.js';

const AccountMenuButton = () => {
    const navigation = useNavigation();
    const dialogs = useDialogs();
    const promptSignOut = useSignOutPrompt();
    const showMenu = () =>
        dialogs.showMenu({
            title: 'Your account',
            options: [
                {
                    label: 'Export my data',
                    icon: 'download-outline',
                    onPress: () => navigation.navigate(ROUTES.exportData),
                },
                { label: 'Sign out', icon: 'log-out-outline', onPress: promptSignOut },
                {
                    label: 'Delete account',
                    icon: 'trash-outline',
                    tone: 'danger',
                    onPress: () => navigation.navigate(ROUTES.deleteAccount),
                },
            ],
        });
    return <IconButton icon="person-circle-outline" label="Your account" onPress={showMenu} />;
};

export default AccountMenuButton;
