import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import GroupedRow from '../../../components/GroupedRow.js';
import Row from '../../../components/Row.js';
import { ROUTES } from '../../../navigation/routes.js';
import CircleMark from '../CircleMark.js';
import { formatReadingTime } from './lessonDisplay.js';
import ProgressPills from './ProgressPills.js';

const LessonRow = ({ lesson, number }) => {
    const navigation = useNavigation();
    const markProps = lesson.progress
        ? { icon: 'checkmark', fillTone: 'success' }
        : { label: number };
    return (
        <GroupedRow
            leading={<CircleMark {...markProps} style={styles.mark} />}
            title={lesson.title}
            onPress={() => navigation.navigate(ROUTES.lesson, { lessonId: lesson.id })}
        >
            <Row isWrapping style={styles.details}>
                <AppText variant="meta" tone="soft">
                    {formatReadingTime(lesson.body)}
                </AppText>
                <ProgressPills lesson={lesson} />
            </Row>
        </GroupedRow>
    );
};

const styles = StyleSheet.create({
    // The margin centres the mark under the topic's tile.
    mark: { marginHorizontal: 5 },
    details: { rowGap: 4 },
});

export default LessonRow;
