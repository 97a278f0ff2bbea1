import { useRoute } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Column from '../../../components/Column.js';
import EmptyState from '../../../components/EmptyState.js';
import ItemList from '../../../components/ItemList.js';
import RowGroup from '../../../components/RowGroup.js';
import { useChallengesQuery } from '../../../src/hooks/challenges.js';
import { useLeaderboardQuery } from '../../../src/hooks/leaderboard.js';
import { usePullToRefresh } from '../../../src/hooks/usePullToRefresh.js';
import { selectUser } from '../../../src/store/account.js';
import { SECTION_GAP } from '../../../src/theme/index.js';
import { METRIC_DISPLAYS } from '../../../src/utils/challengeFormat.js';
import QueryBoundary from '../../shared/QueryBoundary.js';
import LeaderboardRow from './LeaderboardRow.js';
import LeaderboardSelector from './LeaderboardSelector.js';
import OptOutRow from './OptOutRow.js';
import OwnRankRow from './OwnRankRow.js';

const getUserId = (row) => row.userId;

// Nobody is listed for a zero. A stored copy may still hold a member who has since opted out.
const listVisibleRows = (rows, user) =>
    rows.filter(
        ({ userId, value }) => value > 0 && !(user.leaderboardOptOut && userId === user.id),
    );

/** Ranks the challenge in the route's `challengeId` param, or else this week's sessions. */
const LeaderboardPane = () => {
    const user = useSelector(selectUser);
    const { params } = useRoute();
    const { data: challenges = [] } = useChallengesQuery();
    const challenge = challenges.find(({ id }) => id === params?.challengeId);
    const query = useLeaderboardQuery(challenge?.id);
    const refreshControl = usePullToRefresh(query.refetch);
    const listRef = useRef(null);

    const rows = useMemo(() => listVisibleRows(query.data?.rows ?? [], user), [query.data, user]);
    const ownIndex = rows.findIndex(({ userId }) => userId === user.id);
    const metricDisplay = METRIC_DISPLAYS[challenge?.metric ?? 'sessions'];
    const scrollToOwnRow = () =>
        listRef.current.scrollToIndex({ index: ownIndex, viewPosition: 0.5, animated: true });

    const header = (
        <Column style={styles.header}>
            <RowGroup>
                <LeaderboardSelector
                    challenges={challenges}
                    challenge={challenge}
                    weekStart={query.data?.weekStart}
                />
                {user.leaderboardOptOut && <OptOutRow />}
                {!user.leaderboardOptOut && rows.length > 0 && (
                    <OwnRankRow
                        rows={rows}
                        ownRow={rows[ownIndex]}
                        unit={metricDisplay.unit}
                        isEligible={challenge?.joined ?? true}
                        onFind={scrollToOwnRow}
                    />
                )}
            </RowGroup>
        </Column>
    );
    const emptyState = (
        <QueryBoundary query={query}>
            {() => (
                <EmptyState
                    icon="podium-outline"
                    title="Nobody is on the board yet"
                    message={metricDisplay.hint}
                />
            )}
        </QueryBoundary>
    );

    return (
        <ItemList
            ref={listRef}
            data={rows}
            keyExtractor={getUserId}
            renderItem={({ item }) => (
                <LeaderboardRow
                    row={item}
                    isOwn={item.userId === user.id}
                    metricDisplay={metricDisplay}
                    fraction={item.value / (challenge?.goal ?? rows[0].value)}
                />
            )}
            refreshControl={refreshControl}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
        />
    );
};

const styles = StyleSheet.create({ header: { marginBottom: SECTION_GAP } });

export default LeaderboardPane;
