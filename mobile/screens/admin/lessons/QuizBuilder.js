import { useFieldArray } from 'react-hook-form';
import { LEARNING_LIMITS } from '../../../../common/rules/learningSchemas.js';
import { createBlankQuestion } from '../../../../common/rules/lessons.js';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Section from '../../../components/Section.js';
import { useDialogs } from '../../../src/context/DialogHost.js';
import QuestionCard from './QuestionCard.js';

const { questionCount } = LEARNING_LIMITS;

const QuizBuilder = ({ form }) => {
    const dialogs = useDialogs();
    const { fields, append, move, remove, update } = useFieldArray({
        control: form.control,
        name: 'quiz',
    });

    const showQuestionMenu = (index) =>
        dialogs.showMenu({
            title: `Question ${index + 1}`,
            options: [
                index > 0 && {
                    label: 'Move up',
                    icon: 'arrow-up',
                    onPress: () => move(index, index - 1),
                },
                index < fields.length - 1 && {
                    label: 'Move down',
                    icon: 'arrow-down',
                    onPress: () => move(index, index + 1),
                },
                fields.length > questionCount.min && {
                    label: 'Remove question',
                    icon: 'trash-outline',
                    tone: 'danger',
                    onPress: () => remove(index),
                },
            ],
        });

    return (
        <Section title="Quick check">
            <AppText variant="meta" tone="soft">
                Write {questionCount.min} to {questionCount.max} questions, and tick the right
                answer to each.
            </AppText>
            {fields.map(({ id, options }, index) => (
                <QuestionCard
                    key={id}
                    form={form}
                    index={index}
                    optionCount={options.length}
                    onReplace={(question) => update(index, question)}
                    onOpenMenu={() => showQuestionMenu(index)}
                />
            ))}
            {fields.length < questionCount.max && (
                <Button
                    label="Add question"
                    icon="add"
                    variant="tinted"
                    onPress={() => append(createBlankQuestion())}
                />
            )}
        </Section>
    );
};

export default QuizBuilder;
