import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { getChallengeStatus } from '../../../../common/rules/challenges.js';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Column from '../../../components/Column.js';
import IconButton from '../../../components/IconButton.js';
import IconTile from '../../../components/IconTile.js';
import MeterBar from '../../../components/MeterBar.js';
import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';
import { ROUTES } from '../../../navigation/routes.js';
import { selectIsAdmin } from '../../../src/store/account.js';
import {
    METRIC_DISPLAYS,
    describeChallengeTiming,
    formatDayRange,
} from '../../../src/utils/challengeFormat.js';
import { formatCount, formatNumber } from '../../../src/utils/numberFormat.js';
import ChallengeActions from './ChallengeActions.js';

const ChallengeCard = ({ challenge, today }) => {
    const navigation = useNavigation();
    const isAdmin = useSelector(selectIsAdmin);
    const { title, metric, goal, progress, joined, participantCount } = challenge;
    const { icon, tone, unit, describeGoal } = METRIC_DISPLAYS[metric];
    const status = getChallengeStatus(challenge, today);
    const timing = describeChallengeTiming(challenge, today);
    return (
        <Card>
            <Row gap={12}>
                <IconTile icon={icon} tone={tone} />
                <Column isFlexible gap={2}>
                    <AppText variant="rowTitle">{title}</AppText>
                    <AppText variant="meta" tone="soft">
                        {participantCount > 0
                            ? `${formatNumber(participantCount)} joined · ${timing}`
                            : timing}
                    </AppText>
                </Column>
                {isAdmin && (
                    <IconButton
                        icon="create-outline"
                        label={`Edit ${title}`}
                        tone="soft"
                        size={22}
                        onPress={() => navigation.navigate(ROUTES.challengeEditor, { challenge })}
                        style={styles.editButton}
                    />
                )}
            </Row>
            <Column>
                <AppText>{describeGoal(goal)}</AppText>
                <AppText variant="meta" tone="faint">
                    {formatDayRange(challenge, today)}
                </AppText>
            </Column>
            {joined && status === 'upcoming' && (
                <Pill label="You're in" icon="checkmark" tone="success" style={styles.pill} />
            )}
            {joined && status !== 'upcoming' && (
                <Column gap={8}>
                    <Row isWrapping style={styles.progress}>
                        <AppText variant="rowTitle">
                            {`${formatNumber(progress)} of ${formatCount(goal, unit)}`}
                        </AppText>
                        {progress >= goal && (
                            <Pill label="Goal reached" icon="checkmark" tone="success" />
                        )}
                    </Row>
                    <MeterBar fraction={progress / goal} tone={tone} />
                </Column>
            )}
            <ChallengeActions challenge={challenge} status={status} />
        </Card>
    );
};

const styles = StyleSheet.create({
    editButton: { marginHorizontal: -10 },
    pill: { alignSelf: 'flex-start' },
    progress: { justifyContent: 'space-between' },
});

export default ChallengeCard;
