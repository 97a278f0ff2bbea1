import { useState } from 'react';
import { useSelector } from 'react-redux';
import IconButton from '../../components/IconButton.js';
import PinnedSegments from '../../components/PinnedSegments.js';
import Screen from '../../components/Screen.js';
import { ROUTES } from '../../navigation/routes.js';
import { selectClub, selectIsAdmin } from '../../src/store/account.js';
import NoClubScreen from '../shared/NoClubScreen.js';
import OfflineBanner from '../shared/OfflineBanner.js';
import LessonsPane from './lessons/LessonsPane.js';
import PicksPane from './picks/PicksPane.js';

const SEGMENTS = [
    { value: 'lessons', label: 'Lessons', Pane: LessonsPane, adminRoute: ROUTES.manageLessons },
    { value: 'picks', label: 'Club picks', Pane: PicksPane, adminRoute: ROUTES.managePicks },
];

const LearnScreen = ({ navigation }) => {
    const club = useSelector(selectClub);
    const isAdmin = useSelector(selectIsAdmin);
    const [segmentValue, setSegmentValue] = useState('lessons');
    if (!club) {
        return (
            <NoClubScreen
                title="Learn"
                icon="school-outline"
                message="Join one to read its lessons and research picks."
            />
        );
    }

    const { label, Pane, adminRoute } = SEGMENTS.find(({ value }) => value === segmentValue);
    const manageAction = {
        icon: 'create-outline',
        label: `Manage ${label.toLowerCase()}`,
        onPress: () => navigation.navigate(adminRoute),
    };
    return (
        <Screen
            title="Learn"
            isTab
            isScrollable={false}
            trailing={isAdmin && <IconButton {...manageAction} />}
            banner={<OfflineBanner />}
        >
            <PinnedSegments
                label="Learn sections"
                options={SEGMENTS}
                value={segmentValue}
                onChange={setSegmentValue}
            />
            <Pane emptyAction={isAdmin && manageAction} />
        </Screen>
    );
};

export default LearnScreen;
