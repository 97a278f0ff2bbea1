import { useNavigation } from '@react-navigation/native';
import { getChallengeStatus } from '../../../../common/rules/challenges.js';
import { DAYS_PER_WEEK, addDays, getWeekStart } from '../../../../common/rules/days.js';
import AppText from '../../../components/AppText.js';
import GroupedRow from '../../../components/GroupedRow.js';
import RadioMark from '../../../components/RadioMark.js';
import { useDialogs } from '../../../src/context/DialogHost.js';
import { useToday } from '../../../src/hooks/useToday.js';
import { METRIC_DISPLAYS, formatDayRange } from '../../../src/utils/challengeFormat.js';

const describeWeek = (startDate, today) => {
    const endDate = addDays(startDate, DAYS_PER_WEEK - 1);
    return {
        title: startDate === getWeekStart(today) ? 'This week' : 'An earlier week',
        subtitle: `Sessions · ${formatDayRange({ startDate, endDate }, today)}`,
        icon: 'trophy',
        tone: 'warning',
    };
};

const describeChallenge = (challenge, today) => {
    const { label, icon, tone } = METRIC_DISPLAYS[challenge.metric];
    const subtitle = `${label} · ${formatDayRange(challenge, today)}`;
    return { title: challenge.title, subtitle, icon, tone };
};

/** Names what is ranked, `challenge` or else the week of `weekStart`, and offers the others. */
const LeaderboardSelector = ({ challenges, challenge, weekStart }) => {
    const navigation = useNavigation();
    const dialogs = useDialogs();
    const today = useToday();
    const week = describeWeek(weekStart ?? getWeekStart(today), today);
    const startedChallenges = challenges.filter(
        (candidate) => getChallengeStatus(candidate, today) !== 'upcoming',
    );

    const toOption = ({ title, ...rowProps }, challengeId) => ({
        ...rowProps,
        label: title,
        role: 'radio',
        'aria-checked': challengeId === challenge?.id,
        trailing: <RadioMark isChecked={challengeId === challenge?.id} />,
        onPress: () => navigation.setParams({ challengeId }),
    });
    const showOptions = () =>
        dialogs.showMenu({
            title: 'Choose a leaderboard',
            message: 'Each challenge has its own, once it has started.',
            options: [
                toOption(week),
                ...startedChallenges.map((option) =>
                    toOption(describeChallenge(option, today), option.id),
                ),
            ],
        });

    return (
        <GroupedRow
            {...(challenge ? describeChallenge(challenge, today) : week)}
            titleVariant="rowTitle"
            trailing={
                <AppText variant="metaStrong" tone="accent">
                    Change
                </AppText>
            }
            onPress={showOptions}
        />
    );
};

export default LeaderboardSelector;
