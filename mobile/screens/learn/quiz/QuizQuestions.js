import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import Column from '../../../components/Column.js';
import MeterBar from '../../../components/MeterBar.js';
import Row from '../../../components/Row.js';
import Screen from '../../../components/Screen.js';
import { useUnsavedChangesGuard } from '../../../src/hooks/useUnsavedChangesGuard.js';
import { ROW_GAP } from '../../../src/theme/index.js';
import AnswerOption from './AnswerOption.js';

const LEAVE_PROMPT = {
    title: 'Leave the quick check?',
    message: "Your answers so far won't be kept.",
    discardLabel: 'Leave',
    cancelLabel: 'Keep going',
};

const QuizQuestions = ({ quiz, onFinish }) => {
    const [questionIndex, setQuestionIndex] = useState(0);
    const [answersByIndex, setAnswersByIndex] = useState({});
    useUnsavedChangesGuard(Object.keys(answersByIndex).length > 0, LEAVE_PROMPT);
    const { question, options } = quiz[questionIndex];
    const answer = answersByIndex[questionIndex];

    const chooseAnswer = (optionIndex) =>
        setAnswersByIndex({ ...answersByIndex, [questionIndex]: optionIndex });
    const showQuestion = (index) => {
        setQuestionIndex(index);
        AccessibilityInfo.announceForAccessibility(quiz[index].question);
    };

    const forwardButtonProps =
        questionIndex < quiz.length - 1
            ? { label: 'Next', onPress: () => showQuestion(questionIndex + 1) }
            : { label: 'Finish', onPress: () => onFinish(Object.values(answersByIndex)) };

    return (
        // The key starts each question scrolled to the top.
        <Screen
            key={questionIndex}
            title="Quick check"
            footer={
                <ButtonRow>
                    {questionIndex > 0 && (
                        <Button
                            label="Previous"
                            variant="tinted"
                            onPress={() => showQuestion(questionIndex - 1)}
                        />
                    )}
                    <Button {...forwardButtonProps} disabled={answer === undefined} />
                </ButtonRow>
            }
        >
            <Row gap={6}>
                {quiz.map((_, index) => (
                    <MeterBar
                        key={index}
                        tone="brand"
                        fraction={index <= questionIndex ? 1 : 0}
                        style={styles.step}
                    />
                ))}
            </Row>
            <Column gap={8}>
                <AppText variant="label" tone="brand">
                    Question {questionIndex + 1} of {quiz.length}
                </AppText>
                <AppText variant="readingHeading" role="heading">
                    {question}
                </AppText>
            </Column>
            <Column gap={ROW_GAP} role="radiogroup" aria-label="Answers">
                {options.map((option, index) => (
                    <AnswerOption
                        key={index}
                        index={index}
                        label={option}
                        isChosen={index === answer}
                        onPress={() => chooseAnswer(index)}
                    />
                ))}
            </Column>
        </Screen>
    );
};

const styles = StyleSheet.create({ step: { flex: 1 } });

export default QuizQuestions;
