import { range } from 'es-toolkit';
import { LEARNING_LIMITS, lessonSchema } from '../../../../common/rules/learningSchemas.js';
import { STANDARD_TOPICS, createBlankQuestion } from '../../../../common/rules/lessons.js';
import { ROUTES } from '../../../navigation/routes.js';
import { getTopicTile } from '../../learn/lessons/lessonDisplay.js';
import LessonFields from './LessonFields.js';
import LessonPreview from './LessonPreview.js';

/** What the shared list and editor need to know about lessons. */
export const LESSON_TYPE = {
    collection: 'lessons',
    noun: 'lesson',
    listTitle: 'Manage lessons',
    icon: 'school-outline',
    editorRoute: ROUTES.lessonEditor,
    getRowProps: ({ topic }) => ({ ...getTopicTile(topic), detail: topic }),
    schema: lessonSchema,
    blankValues: {
        title: '',
        topic: STANDARD_TOPICS[0],
        body: '',
        quiz: range(LEARNING_LIMITS.questionCount.min).map(createBlankQuestion),
    },
    Fields: LessonFields,
    Preview: LessonPreview,
    deletionMessage:
        "It goes for everyone and can't be brought back. Members' saved scores stay in their own data.",
};
