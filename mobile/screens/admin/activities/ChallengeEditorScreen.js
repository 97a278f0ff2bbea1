import { pick } from 'es-toolkit';
import { challengeFormSchema } from '../../../../common/rules/challengeSchemas.js';
import { addDays, toDay } from '../../../../common/rules/days.js';
import { useChallengeDeletion, useChallengeSave } from '../../../src/hooks/challenges.js';
import ActivityEditorFrame from './ActivityEditorFrame.js';
import ChallengeFields from './ChallengeFields.js';

const DEFAULT_DAY_COUNT = 28;

const getDefaultValues = (challenge) => {
    if (challenge) {
        const fields = pick(challenge, ['title', 'metric', 'startDate', 'endDate']);
        return { ...fields, goal: String(challenge.goal) };
    }
    const startDate = toDay(Date.now());
    const endDate = addDays(startDate, DEFAULT_DAY_COUNT - 1);
    return { title: '', metric: 'sessions', goal: '', startDate, endDate };
};

/** Edits the route's `challenge` param or, without one, creates a challenge. */
const ChallengeEditorScreen = ({ route }) => {
    const challenge = route.params?.challenge;
    const saveMutation = useChallengeSave(challenge?.id);
    const deletion = {
        mutation: useChallengeDeletion(challenge?.id),
        message: "It goes for everyone, along with its ranking. Nobody's logs are changed.",
    };
    return (
        <ActivityEditorFrame
            noun="challenge"
            schema={challengeFormSchema}
            defaultValues={getDefaultValues(challenge)}
            saveMutation={saveMutation}
            deletion={challenge && deletion}
        >
            {(form) => <ChallengeFields form={form} />}
        </ActivityEditorFrame>
    );
};

export default ChallengeEditorScreen;
