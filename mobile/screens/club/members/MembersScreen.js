import { sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { filterMembersByName, normalizeName } from '../../../../common/rules/membership.js';
import Avatar from '../../../components/Avatar.js';
import Button from '../../../components/Button.js';
import Column from '../../../components/Column.js';
import EmptyState from '../../../components/EmptyState.js';
import Hero from '../../../components/Hero.js';
import IconButton from '../../../components/IconButton.js';
import IconTile from '../../../components/IconTile.js';
import ItemList from '../../../components/ItemList.js';
import ListRow from '../../../components/ListRow.js';
import Pill from '../../../components/Pill.js';
import Screen from '../../../components/Screen.js';
import SearchField from '../../../components/SearchField.js';
import { useMembersQuery } from '../../../src/hooks/members.js';
import { usePullToRefresh } from '../../../src/hooks/usePullToRefresh.js';
import { selectClub, selectIsAdmin, selectUser } from '../../../src/store/account.js';
import { selectIsOffline } from '../../../src/store/status.js';
import { ROW_GAP } from '../../../src/theme/index.js';
import { formatCount } from '../../../src/utils/numberFormat.js';
import OfflineBanner from '../../shared/OfflineBanner.js';
import QueryBoundary from '../../shared/QueryBoundary.js';
import LeaveClubSheet from './LeaveClubSheet.js';
import { useMemberMenu } from './useMemberMenu.js';

/** Admins first, then by name. */
const sortMembers = (members = []) =>
    sortBy(
        members.map((member) => ({ ...member, sortKey: normalizeName(member.displayName) })),
        [({ role }) => role !== 'admin', 'sortKey'],
    );

const MembersScreen = () => {
    const club = useSelector(selectClub);
    const userId = useSelector(selectUser).id;
    const isAdmin = useSelector(selectIsAdmin);
    const isOffline = useSelector(selectIsOffline);
    const membersQuery = useMembersQuery();
    const refreshControl = usePullToRefresh(membersQuery.refetch);
    const showMemberMenu = useMemberMenu();
    const [searchText, setSearchText] = useState('');
    const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
    const members = useMemo(() => sortMembers(membersQuery.data), [membersQuery.data]);

    const renderMember = ({ item: member }) => (
        <ListRow
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            subtitle={member.id === userId && 'You'}
            trailing={member.role === 'admin' && <Pill label="Admin" />}
            action={
                isAdmin && (
                    <IconButton
                        icon="ellipsis-horizontal"
                        label={`Options for ${member.displayName}`}
                        tone="soft"
                        size={20}
                        disabled={isOffline}
                        onPress={() => showMemberMenu(member)}
                        style={styles.menuButton}
                    />
                )
            }
        />
    );

    return (
        <Screen title="Members" isScrollable={false} banner={<OfflineBanner />}>
            <ItemList
                data={filterMembersByName(members, searchText)}
                renderItem={renderMember}
                refreshControl={refreshControl}
                keyboardDismissMode="on-drag"
                ListHeaderComponent={
                    <Column gap={8} style={styles.header}>
                        {/* Without the hero, the results fit above the keyboard. */}
                        {searchText === '' && (
                            <Hero
                                emblem={<IconTile icon="people" size={80} isFilled />}
                                bandHeight={64}
                                title={club.name}
                                subtitle={
                                    membersQuery.data && formatCount(members.length, 'member')
                                }
                            >
                                <Button
                                    label="Leave club"
                                    variant="plain"
                                    tone="danger"
                                    onPress={() => setIsLeaveSheetOpen(true)}
                                />
                            </Hero>
                        )}
                        <SearchField
                            label="Search members"
                            value={searchText}
                            onChange={setSearchText}
                        />
                    </Column>
                }
                ListEmptyComponent={
                    <QueryBoundary query={membersQuery}>
                        {() => (
                            <EmptyState
                                icon="search"
                                title="Nobody has that name"
                                message="Check the spelling, or try just the first few letters."
                            />
                        )}
                    </QueryBoundary>
                }
            />
            {isLeaveSheetOpen && <LeaveClubSheet onClose={() => setIsLeaveSheetOpen(false)} />}
        </Screen>
    );
};

const styles = StyleSheet.create({
    header: { marginBottom: ROW_GAP },
    menuButton: { marginHorizontal: -8 },
});

export default MembersScreen;
