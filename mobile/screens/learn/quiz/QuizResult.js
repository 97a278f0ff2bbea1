import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { findNextLesson, markQuiz } from '../../../../common/rules/lessons.js';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import Card from '../../../components/Card.js';
import ListRow from '../../../components/ListRow.js';
import Ring from '../../../components/Ring.js';
import Screen from '../../../components/Screen.js';
import Section from '../../../components/Section.js';
import { ROUTES } from '../../../navigation/routes.js';
import { usePublishedLessons } from '../../../src/hooks/learning.js';
import { useDelayedFlag } from '../../../src/hooks/useDelayedFlag.js';
import { MAX_COMPACT_FONT_SCALE } from '../../../src/theme/index.js';
import OfflineBanner from '../../shared/OfflineBanner.js';
import { formatReadingTime, formatScore, getTopicTile } from '../lessons/lessonDisplay.js';
import QuestionReview from './QuestionReview.js';
import SaveStatusPill from './SaveStatusPill.js';

const DOUBLE_TAP_MS = 400;

const describeResult = ({ score, total }) => {
    if (score === total) {
        return 'Full marks! You got every question right.';
    }
    return score * 2 > total
        ? 'Nicely done. See what you missed below.'
        : 'Read the answers below, then have another go if you like.';
};

const QuizResult = ({ lesson, answers, onRetake }) => {
    const navigation = useNavigation();
    const { data: lessons = [] } = usePublishedLessons();
    const nextLesson = findNextLesson(lessons, lesson.id);
    const result = markQuiz(lesson.quiz, answers);
    // Done replaces Finish at the same position, so a double tap would skip the result.
    const isDoneEnabled = useDelayedFlag(true, DOUBLE_TAP_MS);
    const spokenScore = `You scored ${result.score} out of ${result.total}.`;
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(spokenScore);
    }, [spokenScore]);

    return (
        <Screen
            title="Your score"
            banner={
                <OfflineBanner message="Your score is safe on this phone until you reconnect." />
            }
            footer={
                <ButtonRow>
                    <Button label="Try again" variant="tinted" onPress={onRetake} />
                    <Button
                        label="Done"
                        disabled={!isDoneEnabled}
                        onPress={() => navigation.popToTop()}
                    />
                </ButtonRow>
            }
        >
            <Card style={styles.summary}>
                <Ring
                    fraction={result.score / result.total}
                    tone="success"
                    size={128}
                    thickness={11}
                >
                    <AppText variant="figure" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                        {formatScore(result)}
                    </AppText>
                </Ring>
                <AppText variant="title" role="heading" isCentered>
                    Lesson complete
                </AppText>
                <AppText tone="soft" isCentered>
                    {describeResult(result)}
                </AppText>
                <SaveStatusPill
                    lessonId={lesson.id}
                    result={result}
                    bestResult={lessons.find(({ id }) => id === lesson.id)?.progress}
                />
            </Card>
            <Section title="Review">
                {lesson.quiz.map((question, index) => (
                    <QuestionReview
                        key={index}
                        number={index + 1}
                        chosenIndex={answers[index]}
                        {...question}
                    />
                ))}
            </Section>
            {nextLesson && (
                <Section title="Up next">
                    <ListRow
                        {...getTopicTile(nextLesson.topic)}
                        title={nextLesson.title}
                        subtitle={formatReadingTime(nextLesson.body)}
                        onPress={() => navigation.popTo(ROUTES.lesson, { lessonId: nextLesson.id })}
                    />
                </Section>
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    summary: { alignItems: 'center', gap: 8, paddingVertical: 24 },
});

export default QuizResult;
