import { useSelector } from 'react-redux';
import { useMembersQuery } from '../../../src/hooks/members.js';
import { selectClub } from '../../../src/store/account.js';
import InfoList from '../../shared/InfoList.js';

const DELETED_ITEMS = [
    {
        icon: 'person-outline',
        title: 'Your account',
        subtitle: 'Your email, password, profile and targets.',
    },
    {
        icon: 'barbell-outline',
        title: "Everything you've logged",
        subtitle: "Sessions, routines, records, food and water, even if they haven't synced.",
    },
    {
        icon: 'chatbubble-outline',
        title: 'Your club activity',
        subtitle: 'Comments, reactions, reports, challenge progress and lesson scores.',
    },
];

const ADMIN_CONTENT_ITEM = {
    icon: 'megaphone-outline',
    tone: 'soft',
    title: 'Anything you made as an admin',
    subtitle: 'Posts stay, by "Former admin". So do events, challenges and lessons.',
};

const COPIES_ITEM = {
    icon: 'copy-outline',
    tone: 'soft',
    title: 'Copies made before now',
    subtitle: "Files you've exported, and your school's backups until it deletes them.",
};

const DeletionEffects = () => {
    const club = useSelector(selectClub);
    const isOnlyMember = useMembersQuery().data?.length === 1;

    const clubItem = {
        icon: 'flag-outline',
        title: 'Your club',
        subtitle: `You're the only member, so ${club?.name} goes too, with its posts, events and lessons.`,
    };

    return (
        <>
            <InfoList
                label="What goes"
                items={isOnlyMember ? [...DELETED_ITEMS, clubItem] : DELETED_ITEMS}
            />
            <InfoList
                label="What stays"
                items={isOnlyMember ? [COPIES_ITEM] : [ADMIN_CONTENT_ITEM, COPIES_ITEM]}
            />
        </>
    );
};

export default DeletionEffects;
