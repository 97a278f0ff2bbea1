import { useSelector } from 'react-redux';
import GroupedRow from '../../components/GroupedRow.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import { selectClub } from '../../src/store/account.js';
import InviteCodeCard from '../shared/InviteCodeCard.js';
import OfflineBanner from '../shared/OfflineBanner.js';

// Each tool is `{ title, subtitle, icon, tone, routeName }`.
const CLUB_TOOLS = [];

const LEARN_TOOLS = [];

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
            <RowGroup label="Club">{CLUB_TOOLS.map(renderTool)}</RowGroup>
            <RowGroup label="Learn">{LEARN_TOOLS.map(renderTool)}</RowGroup>
            <InviteCodeCard inviteCode={club.inviteCode} />
        </Screen>
    );
};

export default AdminToolsScreen;
