import { groupBy, orderBy } from 'es-toolkit';
import { getChallengeStatus } from '../../../../common/rules/challenges.js';
import Section from '../../../components/Section.js';
import { useToday } from '../../../src/hooks/useToday.js';

const SECTIONS = [
    { status: 'current', title: 'On now', sortKey: 'endDate', sortOrder: 'asc' },
    { status: 'upcoming', title: 'Coming up', sortKey: 'startDate', sortOrder: 'asc' },
    { status: 'past', title: 'Past', sortKey: 'endDate', sortOrder: 'desc' },
];

/** Groups `challenges` by status, and renders `<Item challenge today />` for each. */
const ChallengeSections = ({ challenges, Item }) => {
    const today = useToday();
    const challengesByStatus = groupBy(challenges, (challenge) =>
        getChallengeStatus(challenge, today),
    );
    const renderSection = ({ status, title, sortKey, sortOrder }) => (
        <Section key={status} title={title}>
            {orderBy(challengesByStatus[status], [sortKey], [sortOrder]).map((challenge) => (
                <Item key={challenge.id} challenge={challenge} today={today} />
            ))}
        </Section>
    );
    return SECTIONS.filter(({ status }) => challengesByStatus[status]).map(renderSection);
};

export default ChallengeSections;
