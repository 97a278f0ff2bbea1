import { useNavigation } from '@react-navigation/native';
import CountBadge from '../../components/CountBadge.js';
import GroupedRow from '../../components/GroupedRow.js';
import RowGroup from '../../components/RowGroup.js';
import { ROUTES } from '../../navigation/routes.js';
import { useMembersQuery } from '../../src/hooks/members.js';
import { useResolvableItemCount } from '../../src/hooks/reports.js';
import { formatCount } from '../../src/utils/numberFormat.js';

const describeMembers = (members) => {
    const adminCount = members.filter(({ role }) => role === 'admin').length;
    return `${formatCount(members.length, 'member')} · ${formatCount(adminCount, 'admin')}`;
};

const ModerationTools = () => {
    const navigation = useNavigation();
    const itemCount = useResolvableItemCount();
    const { data: members } = useMembersQuery();
    return (
        <RowGroup label="People">
            <GroupedRow
                icon="flag-outline"
                tone="warning"
                title="Report queue"
                subtitle={
                    itemCount > 0 ? `${itemCount} to review` : 'Keep or remove what members report'
                }
                trailing={itemCount > 0 ? <CountBadge count={itemCount} /> : undefined}
                onPress={() => navigation.navigate(ROUTES.reportQueue)}
            />
            <GroupedRow
                icon="people-outline"
                tone="accent"
                title="Members and roles"
                subtitle={members ? describeMembers(members) : 'Promote, demote or remove'}
                onPress={() => navigation.navigate(ROUTES.members)}
            />
        </RowGroup>
    );
};

export default ModerationTools;
