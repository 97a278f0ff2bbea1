import { ROUTES } from '../../../navigation/routes.js';
import { useChallengesQuery } from '../../../src/hooks/challenges.js';
import ChallengeSections from '../../club/challenges/ChallengeSections.js';
import ScrollingPane from '../../club/ScrollingPane.js';
import ActivityListFrame from './ActivityListFrame.js';
import EditableChallengeRow from './EditableChallengeRow.js';

const EMPTY_STATE = {
    icon: 'flag-outline',
    title: 'No challenges yet',
    message: 'Set the club a goal for sessions, sets or water.',
};

const ManageChallengesScreen = () => {
    const query = useChallengesQuery();
    return (
        <ActivityListFrame
            title="Challenges"
            query={query}
            emptyState={EMPTY_STATE}
            createLabel="New challenge"
            editorRouteName={ROUTES.challengeEditor}
        >
            {(challenges) => (
                <ScrollingPane onRefresh={query.refetch}>
                    <ChallengeSections challenges={challenges} Item={EditableChallengeRow} />
                </ScrollingPane>
            )}
        </ActivityListFrame>
    );
};

export default ManageChallengesScreen;
