import { useSelector } from 'react-redux';
import { useDialogs } from '../../../src/context/DialogHost.js';
import { useRoleChange } from '../../../src/hooks/members.js';
import { selectUser } from '../../../src/store/account.js';
import { useMemberRemovalPrompt } from '../../shared/useMemberRemovalPrompt.js';

const describeRoleChange = ({ displayName, role }, isSelf) => {
    if (role === 'member') {
        return {
            role: 'admin',
            icon: 'shield-checkmark-outline',
            label: 'Make admin',
            title: `Make ${displayName} an admin?`,
            message:
                "They'll be able to post, decide on reports, and change anyone's role, even yours.",
        };
    }
    return {
        role: 'member',
        icon: 'person-outline',
        label: isSelf ? 'Step down as admin' : 'Make member',
        title: isSelf ? 'Step down as admin?' : `Make ${displayName} a member?`,
        message: `${isSelf ? 'You' : 'They'} stay in the club, without the admin tools.`,
    };
};

/** Returns `showMemberMenu(member)`, an admin's actions on one member. */
export const useMemberMenu = () => {
    const dialogs = useDialogs();
    const userId = useSelector(selectUser).id;
    const roleChange = useRoleChange();
    const confirmRemoval = useMemberRemovalPrompt();

    return (member) => {
        const isSelf = member.id === userId;
        const { role, icon, label, ...question } = describeRoleChange(member, isSelf);
        const confirmRoleChange = () =>
            dialogs.showConfirmation({
                ...question,
                options: [
                    { label, onPress: () => roleChange.mutate({ memberId: member.id, role }) },
                ],
            });
        dialogs.showMenu({
            title: member.displayName,
            options: [
                { label, icon, onPress: confirmRoleChange },
                !isSelf && {
                    label: 'Remove from club',
                    icon: 'person-remove-outline',
                    tone: 'danger',
                    onPress: () => confirmRemoval(member),
                },
            ],
        });
    };
};
