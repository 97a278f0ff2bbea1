import {
    INCOMPLETE_ANSWERS_MESSAGE,
    quizAttemptSchema,
} from '../../common/rules/learningSchemas.js';
import { isCompleteAnswerSet, markQuiz } from '../../common/rules/lessons.js';
import { createFieldError, createNotFoundError, parseInput } from '../errors.js';

export const createQuizController = ({ models, clock }) => ({
    markAttempt: async ({ user, params, body }, response) => {
        const now = clock.now();
        const { answers, revision, completedAt = now } = parseInput(quizAttemptSchema, body);
        const publishedQuiz = await models.lessons.findPublishedQuiz({
            clubId: user.clubId,
            lessonId: params.id,
            revision,
        });
        if (!publishedQuiz) {
            throw createNotFoundError("We couldn't find that lesson.");
        }
        if (!isCompleteAnswerSet(publishedQuiz.quiz, answers)) {
            throw createFieldError('answers', INCOMPLETE_ANSWERS_MESSAGE);
        }
        const result = markQuiz(publishedQuiz.quiz, answers);
        await models.lessons.saveProgress({
            ...result,
            userId: user.id,
            lessonId: params.id,
            lessonTitle: publishedQuiz.lessonTitle,
            // The phone's clock may be ahead.
            completedAt: new Date(Math.min(new Date(completedAt), now)),
        });
        response.json(result);
    },
});
