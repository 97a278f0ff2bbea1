import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import GroupedRow from '../../../components/GroupedRow.js';
import Icon from '../../../components/Icon.js';
import Row from '../../../components/Row.js';
import { ROUTES } from '../../../navigation/routes.js';
import { MAX_COMPACT_FONT_SCALE, createThemedStyles } from '../../../src/theme/index.js';
import { formatReadingTime } from './lessonDisplay.js';
import ProgressPills from './ProgressPills.js';

const LessonRow = ({ lesson, number }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const mark = (
        <View aria-hidden style={[styles.mark, lesson.progress && styles.completedMark]}>
            {lesson.progress ? (
                <Icon name="checkmark" tone="onFill" size={18} />
            ) : (
                <AppText
                    variant="metaStrong"
                    tone="soft"
                    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                    {number}
                </AppText>
            )}
        </View>
    );
    return (
        <GroupedRow
            leading={mark}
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

const useStyles = createThemedStyles((palette) => ({
    // The margin centres the mark under the topic's tile.
    mark: {
        width: 30,
        height: 30,
        marginHorizontal: 6,
        borderRadius: 15,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: palette.inset,
    },
    completedMark: { backgroundColor: palette.success },
    details: { rowGap: 4 },
}));

export default LessonRow;
