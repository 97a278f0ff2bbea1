import { useSelector } from 'react-redux';
import IconButton from '../../components/IconButton.js';
import PinnedSegments from '../../components/PinnedSegments.js';
import Screen from '../../components/Screen.js';
import { ROUTES } from '../../navigation/routes.js';
import { selectClub, selectIsAdmin } from '../../src/store/account.js';
import NoClubScreen from '../shared/NoClubScreen.js';
import OfflineBanner from '../shared/OfflineBanner.js';
import AdminToolsButton from './AdminToolsButton.js';
import CalendarPane from './calendar/CalendarPane.js';
import ChallengesPane from './challenges/ChallengesPane.js';
import FeedPane from './feed/FeedPane.js';
import LeaderboardPane from './leaderboard/LeaderboardPane.js';

const SEGMENTS = [
    // A pane fills the space under the segments and scrolls itself.
    { value: 'feed', label: 'Feed', Pane: FeedPane },
    { value: 'leaderboard', label: 'Leaderboard', Pane: LeaderboardPane },
    { value: 'challenges', label: 'Challenges', Pane: ChallengesPane },
    { value: 'calendar', label: 'Calendar', Pane: CalendarPane },
];

/** The open segment is the route's `segment` param, so a pane can switch with `setParams`. */
const ClubScreen = ({ navigation, route }) => {
    const club = useSelector(selectClub);
    const isAdmin = useSelector(selectIsAdmin);
    if (!club) {
        return (
            <NoClubScreen
                title="Club"
                icon="people-outline"
                message="Join one to see its news, challenges and calendar. Your own logs are safe either way."
            />
        );
    }

    const segment = SEGMENTS.find(({ value }) => value === route.params?.segment) ?? SEGMENTS[0];
    return (
        <Screen
            title="Club"
            isTab
            isScrollable={false}
            leading={
                <IconButton
                    icon="people-outline"
                    label="Members"
                    onPress={() => navigation.navigate(ROUTES.members)}
                />
            }
            trailing={isAdmin && <AdminToolsButton />}
            banner={<OfflineBanner />}
        >
            <PinnedSegments
                label="Club sections"
                options={SEGMENTS}
                value={segment.value}
                onChange={(value) => navigation.setParams({ segment: value })}
            />
            <segment.Pane key={club.id} />
        </Screen>
    );
};

export default ClubScreen;
