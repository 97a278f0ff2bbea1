import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import Column from '../../../components/Column.js';
import IconTile from '../../../components/IconTile.js';
import Row from '../../../components/Row.js';
import Screen from '../../../components/Screen.js';
import { ROUTES } from '../../../navigation/routes.js';
import { usePublishedLessons } from '../../../src/hooks/learning.js';
import OfflineBanner from '../../shared/OfflineBanner.js';
import AdviceNote from '../AdviceNote.js';
import MissingContentScreen from '../MissingContentScreen.js';
import LessonArticle from './LessonArticle.js';
import { formatScore } from './lessonDisplay.js';

const LessonScreen = ({ navigation, route }) => {
    const { lessonId } = route.params;
    const query = usePublishedLessons();
    const lesson = query.data?.find(({ id }) => id === lessonId);
    if (!lesson) {
        return <MissingContentScreen title="Lesson" query={query} />;
    }

    const { id, title, revision, quiz, progress } = lesson;
    // The quiz gets its own copy, so an admin's edit can't change the questions partway through.
    const startQuiz = () =>
        navigation.navigate(ROUTES.quiz, { lesson: { id, title, revision, quiz } });
    return (
        // The key resets the scroll position when the route moves on to the next lesson.
        <Screen key={id} title="Lesson" banner={<OfflineBanner />}>
            <LessonArticle lesson={lesson} />
            <Card>
                <Row gap={12}>
                    <IconTile icon="help" />
                    <Column isFlexible gap={2}>
                        <AppText variant="section" role="heading">
                            Quick check
                        </AppText>
                        <AppText variant="meta" tone="soft">
                            {progress
                                ? `Your best is ${formatScore(progress)}. Another go can't lower it.`
                                : `${quiz.length} questions to finish the lesson`}
                        </AppText>
                    </Column>
                </Row>
                <Button
                    label={progress ? 'Retake quick check' : 'Start quick check'}
                    onPress={startQuiz}
                />
            </Card>
            <AdviceNote />
        </Screen>
    );
};

export default LessonScreen;
