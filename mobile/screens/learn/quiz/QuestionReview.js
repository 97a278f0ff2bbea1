import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Column from '../../../components/Column.js';
import Icon from '../../../components/Icon.js';
import Row from '../../../components/Row.js';
import { usePalette } from '../../../src/theme/index.js';

const ReviewedOption = ({ text, isCorrect, isChosen }) => {
    const palette = usePalette();
    const tone = isCorrect ? 'success' : 'soft';
    const caption = [isChosen && 'Your answer', isCorrect && 'Correct'].filter(Boolean).join(' · ');
    return (
        <Row accessible gap={10} style={[styles.option, { backgroundColor: palette.tints[tone] }]}>
            <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} tone={tone} size={22} />
            <Column isFlexible>
                {caption !== '' && (
                    <AppText variant="caption" tone={tone}>
                        {caption}
                    </AppText>
                )}
                <AppText>{text}</AppText>
            </Column>
        </Row>
    );
};

/** A question with the chosen and correct options. Without `chosenIndex` it shows every option. */
const QuestionReview = ({ number, question, options, correctIndex, explanation, chosenIndex }) => {
    const visibleIndexes =
        chosenIndex === undefined ? [...options.keys()] : [...new Set([chosenIndex, correctIndex])];
    return (
        <Card>
            <Column gap={4}>
                <AppText variant="label" tone="faint">
                    Question {number}
                </AppText>
                <AppText variant="rowTitle">{question}</AppText>
            </Column>
            <Column gap={6}>
                {visibleIndexes.map((index) => (
                    <ReviewedOption
                        key={index}
                        text={options[index]}
                        isCorrect={index === correctIndex}
                        isChosen={index === chosenIndex}
                    />
                ))}
            </Column>
            {explanation !== '' && <AppText tone="soft">{explanation}</AppText>}
        </Card>
    );
};

const styles = StyleSheet.create({ option: { padding: 10, borderRadius: 12 } });

export default QuestionReview;
