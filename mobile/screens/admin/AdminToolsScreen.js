import { useSelector } from 'react-redux';
import GroupedRow from '../../components/GroupedRow.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import { ROUTES } from '../../navigation/routes.js';
import { selectClub } from '../../src/store/account.js';
import InviteCodeCard from '../shared/InviteCodeCard.js';
import OfflineBanner from '../shared/OfflineBanner.js';
import ModerationTools from './ModerationTools.js';
import ReplaceCodeButton from './ReplaceCodeButton.js';

const CLUB_TOOLS = [
    {
        title: 'New announcement',
        subtitle: 'Post to the club feed',
        icon: 'megaphone-outline',
        routeName: ROUTES.announcementEditor,
    },
    {
        title: 'Events',
        subtitle: 'Add, move or cancel',
        icon: 'calendar-outline',
        tone: 'accent',
        routeName: ROUTES.manageEvents,
    },
    {
        title: 'Challenges',
        subtitle: 'Set the club a goal',
        icon: 'flag-outline',
        tone: 'success',
        routeName: ROUTES.manageChallenges,
    },
];

const LEARN_TOOLS = [
    {
        title: 'Lessons',
        subtitle: 'Write lessons and their quick checks',
        icon: 'school-outline',
        tone: 'brand',
        routeName: ROUTES.manageLessons,
    },
    {
        title: 'Club picks',
        subtitle: 'Sum up research and link to it',
        icon: 'flask-outline',
        tone: 'accent',
        routeName: ROUTES.managePicks,
    },
];

const AdminToolsScreen = ({ navigation }) => {
    const club = useSelector(selectClub);
    const renderTool = ({ routeName, ...rowProps }) => (
        <GroupedRow key={routeName} onPress={() => navigation.navigate(routeName)} {...rowProps} />
    );
    return (
        <Screen
            title="Admin tools"
            banner={<OfflineBanner message="Changing the club needs a connection." />}
        >
            <ModerationTools />
            <RowGroup label="Club">{CLUB_TOOLS.map(renderTool)}</RowGroup>
            <RowGroup label="Learn">{LEARN_TOOLS.map(renderTool)}</RowGroup>
            <InviteCodeCard inviteCode={club.inviteCode}>
                <ReplaceCodeButton />
            </InviteCodeCard>
        </Screen>
    );
};

export default AdminToolsScreen;
