import EmptyState from '../../../components/EmptyState.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useChallengesQuery } from '../../../src/hooks/challenges.js';
import ChallengeSections from '../../club/challenges/ChallengeSections.js';
import ScrollingPane from '../../club/ScrollingPane.js';
import AdminListFrame from '../AdminListFrame.js';
import EditableChallengeRow from './EditableChallengeRow.js';

const ManageChallengesScreen = ({ navigation }) => {
    const query = useChallengesQuery();
    return (
        <AdminListFrame
            title="Challenges"
            noun="challenge"
            query={query}
            onCreate={() => navigation.navigate(ROUTES.challengeEditor)}
        >
            {(challenges) => (
                <ScrollingPane onRefresh={query.refetch}>
                    <ChallengeSections challenges={challenges} Item={EditableChallengeRow} />
                    {challenges.length === 0 && (
                        <EmptyState
                            icon="flag-outline"
                            title="No challenges yet"
                            message="Set the club a goal for sessions, sets or water."
                        />
                    )}
                </ScrollingPane>
            )}
        </AdminListFrame>
    );
};

export default ManageChallengesScreen;
