import { LEARNING_LIMITS } from '../../../../common/rules/learningSchemas.js';
import FormField from '../../../components/FormField.js';
import TitleField from '../TitleField.js';
import QuizBuilder from './QuizBuilder.js';
import TopicField from './TopicField.js';

const LessonFields = ({ form }) => (
    <>
        <TitleField control={form.control} lengthLimit={LEARNING_LIMITS.titleLength} />
        <FormField control={form.control} name="topic" as={TopicField} />
        <FormField
            control={form.control}
            name="body"
            label="Lesson text"
            placeholder="Explain one thing well, and end with something to try."
            hint="Start a line with ## for a heading or - for a list. Use **bold** and [a link](https://…)."
            lengthLimit={LEARNING_LIMITS.bodyLength}
            multiline
        />
        <QuizBuilder form={form} />
    </>
);

export default LessonFields;
