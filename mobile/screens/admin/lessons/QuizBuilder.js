import { cloneDeep } from 'es-toolkit';
import { useFieldArray } from 'react-hook-form';
import { LEARNING_LIMITS } from '../../../../common/rules/learningSchemas.js';
import { createBlankQuestion } from '../../../../common/rules/lessons.js';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Section from '../../../components/Section.js';
import { useDialogs } from '../../../src/context/DialogHost.js';
import { useToaster } from '../../../src/context/ToastHost.js';
import QuestionCard from './QuestionCard.js';

const { questionCount } = LEARNING_LIMITS;

const QuizBuilder = ({ form }) => {
    const dialogs = useDialogs();
    const toaster = useToaster();
    const { fields, append, insert, move, remove, update } = useFieldArray({
        control: form.control,
        name: 'quiz',
    });

    const removeQuestion = (index) => {
        const question = cloneDeep(form.getValues(`quiz.${index}`));
        remove(index);
        toaster.showUndo('Question removed', () => insert(index, question, { shouldFocus: false }));
    };

    const addQuestion = () => {
        // An Undo after this could exceed the maximum question count.
        toaster.dismiss();
        append(createBlankQuestion());
    };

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
                    onPress: () => removeQuestion(index),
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
                <Button label="Add question" icon="add" variant="tinted" onPress={addQuestion} />
            )}
        </Section>
    );
};

export default QuizBuilder;
