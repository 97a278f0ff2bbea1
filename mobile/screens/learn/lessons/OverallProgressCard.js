import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { countCompletedLessons, findNextLesson } from '../../../../common/rules/lessons.js';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import Column from '../../../components/Column.js';
import Icon from '../../../components/Icon.js';
import Ring from '../../../components/Ring.js';
import Row from '../../../components/Row.js';
import { ROUTES } from '../../../navigation/routes.js';
import { ROW_GAP } from '../../../src/theme/index.js';
import { formatCount } from '../../../src/utils/numberFormat.js';

const OverallProgressCard = ({ lessons }) => {
    const navigation = useNavigation();
    const completedCount = countCompletedLessons(lessons);
    const nextLesson = findNextLesson(lessons);
    const tone = nextLesson ? 'brand' : 'success';
    return (
        <Card style={styles.card}>
            <Row gap={16}>
                <Ring fraction={completedCount / lessons.length} tone={tone}>
                    <Icon name={nextLesson ? 'school' : 'trophy'} tone={tone} size={28} />
                </Ring>
                <Column isFlexible gap={2}>
                    <AppText variant="label" tone="faint">
                        {nextLesson ? 'Up next' : 'All done'}
                    </AppText>
                    <AppText variant="section">
                        {nextLesson?.title ?? "You've finished every lesson"}
                    </AppText>
                    <AppText variant="meta" tone="soft">
                        {completedCount} of {formatCount(lessons.length, 'lesson')} complete
                    </AppText>
                </Column>
            </Row>
            {nextLesson && (
                <Button
                    label={completedCount === 0 ? 'Start learning' : 'Keep learning'}
                    onPress={() => navigation.navigate(ROUTES.lesson, { lessonId: nextLesson.id })}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({ card: { marginBottom: ROW_GAP } });

export default OverallProgressCard;
