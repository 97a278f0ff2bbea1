import { range } from 'es-toolkit';
import { useImperativeHandle } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { LEARNING_LIMITS } from '../../../../common/rules/learningSchemas.js';
import { addOption, removeOption } from '../../../../common/rules/lessons.js';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import FieldFrame from '../../../components/FieldFrame.js';
import FormField from '../../../components/FormField.js';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import OptionRow from './OptionRow.js';

const QuestionCard = ({ form, index, optionCount, onReplace, onOpenMenu }) => {
    const { control, getValues, setFocus } = form;
    const name = `quiz.${index}`;
    const title = `Question ${index + 1}`;
    const { field: correctIndexField, fieldState } = useController({
        control,
        name: `${name}.correctIndex`,
    });
    // The form scrolls to its first error by focusing an input, and the ticks aren't inputs.
    useImperativeHandle(correctIndexField.ref, () => ({
        focus: () => setFocus(`${name}.options.${optionCount - 1}`),
    }));

    return (
        <Card role="group" aria-label={title}>
            <Row style={styles.header}>
                <AppText variant="label" tone="brand" role="heading">
                    {title}
                </AppText>
                <IconButton
                    icon="ellipsis-horizontal"
                    tone="soft"
                    label={`${title} options`}
                    onPress={onOpenMenu}
                />
            </Row>
            <FormField
                control={control}
                name={`${name}.question`}
                label="Question"
                lengthLimit={LEARNING_LIMITS.questionLength}
                isWrapping
            />
            <FieldFrame label="Answers" error={fieldState.error?.message}>
                {range(optionCount).map((optionIndex) => (
                    <OptionRow
                        key={optionIndex}
                        control={control}
                        name={`${name}.options.${optionIndex}`}
                        index={optionIndex}
                        isCorrect={optionIndex === correctIndexField.value}
                        isRemovable={optionCount > LEARNING_LIMITS.optionCount.min}
                        onMarkCorrect={() => correctIndexField.onChange(optionIndex)}
                        onRemove={() => onReplace(removeOption(getValues(name), optionIndex))}
                    />
                ))}
            </FieldFrame>
            {optionCount < LEARNING_LIMITS.optionCount.max && (
                <Button
                    label="Add answer"
                    icon="add"
                    variant="plain"
                    onPress={() => onReplace(addOption(getValues(name)))}
                    style={styles.addButton}
                />
            )}
            <FormField
                control={control}
                name={`${name}.explanation`}
                label="Why it's right (optional)"
                lengthLimit={LEARNING_LIMITS.explanationLength}
                isWrapping
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    header: { justifyContent: 'space-between', marginVertical: -10, marginRight: -10 },
    addButton: { marginVertical: -8 },
});

export default QuestionCard;
