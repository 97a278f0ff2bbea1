import { uniqBy } from 'es-toolkit';

export const STANDARD_TOPICS = ['Training', 'Nutrition', 'Recovery'];

const WORDS_PER_MINUTE = 190;
const MARKDOWN_MARKER = /^[#>*+|-]*$/;

export const estimateReadingMinutes = (body) => {
    const wordCount = body.split(/\s+/).filter((token) => !MARKDOWN_MARKER.test(token)).length;
    return Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE));
};

export const isCompleteAnswerSet = (quiz, answers) =>
    answers.length === quiz.length &&
    quiz.every(({ options }, index) => answers[index] < options.length);

export const markQuiz = (quiz, answers) => ({
    score: quiz.filter(({ correctIndex }, index) => answers[index] === correctIndex).length,
    total: quiz.length,
});

/** Compares two `{ score, total }` as fractions, since an edit can change the question count. */
export const isBetterResult = (result, other) =>
    result.score * other.total > other.score * result.total;

const toTopicKey = (topic) => topic.toLowerCase().replace(/\s+/g, ' ');

/** The standard topics, then the club's own. Topics that differ in case or spacing are one. */
export const listTopics = (lessons) =>
    uniqBy([...STANDARD_TOPICS, ...lessons.map(({ topic }) => topic)], toTopicKey);

export const countCompletedLessons = (lessons) => lessons.filter(({ progress }) => progress).length;

/** `{ topic, lessons }` for each topic that has any. */
export const groupLessonsByTopic = (lessons) =>
    listTopics(lessons)
        .map((topic) => ({
            topic,
            lessons: lessons.filter((lesson) => toTopicKey(lesson.topic) === toTopicKey(topic)),
        }))
        .filter((group) => group.lessons.length > 0);

/** The first uncompleted lesson in reading order, searching onwards from `currentId` if given. */
export const findNextLesson = (lessons, currentId) => {
    const orderedLessons = groupLessonsByTopic(lessons).flatMap((group) => group.lessons);
    const startIndex = orderedLessons.findIndex(({ id }) => id === currentId) + 1;
    return [...orderedLessons.slice(startIndex), ...orderedLessons.slice(0, startIndex)].find(
        ({ progress }) => !progress,
    );
};

export const createBlankQuestion = () => ({
    question: '',
    options: ['', '', ''],
    correctIndex: null,
    explanation: '',
});

export const addOption = (question) => ({ ...question, options: [...question.options, ''] });

/** `correctIndex` follows its option, and becomes null if that option is the one removed. */
export const removeOption = ({ options, correctIndex, ...question }, removedIndex) => {
    const shiftedIndex = correctIndex > removedIndex ? correctIndex - 1 : correctIndex;
    return {
        ...question,
        options: options.filter((_, index) => index !== removedIndex),
        correctIndex: correctIndex === removedIndex ? null : shiftedIndex,
    };
};
