import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useChallengesQuery } from '../../../src/hooks/challenges.js';
import { selectIsAdmin } from '../../../src/store/account.js';
import QueryBoundary from '../../shared/QueryBoundary.js';
import ScrollingPane from '../ScrollingPane.js';
import ChallengeCard from './ChallengeCard.js';
import ChallengeSections from './ChallengeSections.js';

const ChallengesPane = () => {
    const navigation = useNavigation();
    const isAdmin = useSelector(selectIsAdmin);
    const query = useChallengesQuery();
    const createAction = {
        label: 'New challenge',
        icon: 'add',
        onPress: () => navigation.navigate(ROUTES.challengeEditor),
    };
    return (
        <ScrollingPane onRefresh={query.refetch}>
            <QueryBoundary query={query}>
                {(challenges) =>
                    challenges.length > 0 ? (
                        <>
                            {isAdmin && <Button variant="tinted" {...createAction} />}
                            <ChallengeSections challenges={challenges} Item={ChallengeCard} />
                        </>
                    ) : (
                        <EmptyState
                            icon="flag-outline"
                            title="No challenges yet"
                            message={
                                isAdmin
                                    ? 'Set the club a goal for sessions, sets or water.'
                                    : 'When an admin sets one, you can join it here.'
                            }
                            action={isAdmin && createAction}
                        />
                    )
                }
            </QueryBoundary>
        </ScrollingPane>
    );
};

export default ChallengesPane;
