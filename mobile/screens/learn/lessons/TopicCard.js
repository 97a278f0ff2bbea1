import { StyleSheet } from 'react-native';
import { countCompletedLessons } from '../../../../common/rules/lessons.js';
import AppText from '../../../components/AppText.js';
import Column from '../../../components/Column.js';
import IconTile from '../../../components/IconTile.js';
import MeterBar from '../../../components/MeterBar.js';
import Row from '../../../components/Row.js';
import RowGroup from '../../../components/RowGroup.js';
import { getTopicTile } from './lessonDisplay.js';
import LessonRow from './LessonRow.js';

const TopicCard = ({ topic, lessons }) => {
    const tile = getTopicTile(topic);
    const completedCount = countCompletedLessons(lessons);
    return (
        <RowGroup>
            <Row gap={12} style={styles.header}>
                <IconTile {...tile} />
                <Column isFlexible gap={8}>
                    <Row isWrapping gap={0} style={styles.titleRow}>
                        <AppText variant="section" role="heading">
                            {topic}
                        </AppText>
                        <AppText variant="metaStrong" tone="soft">
                            {completedCount} of {lessons.length} done
                        </AppText>
                    </Row>
                    <MeterBar fraction={completedCount / lessons.length} tone={tile.tone} />
                </Column>
            </Row>
            {lessons.map((lesson, index) => (
                <LessonRow key={lesson.id} lesson={lesson} number={index + 1} />
            ))}
        </RowGroup>
    );
};

const styles = StyleSheet.create({
    header: { padding: 14 },
    titleRow: { justifyContent: 'space-between', columnGap: 8 },
});

export default TopicCard;
