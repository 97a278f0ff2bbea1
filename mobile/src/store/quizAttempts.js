import { createSlice } from '@reduxjs/toolkit';
import { isBetterResult, markQuiz } from '../../../common/rules/lessons.js';

/** Finished quizzes that the server hasn't saved yet: the best attempt for each lesson id. */
const quizAttemptsSlice = createSlice({
    name: 'quizAttempts',
    initialState: {},
    reducers: {
        quizFinished: (attempts, { payload: { lesson, answers, completedAt } }) => {
            const result = markQuiz(lesson.quiz, answers);
            if (!attempts[lesson.id] || isBetterResult(result, attempts[lesson.id])) {
                attempts[lesson.id] = {
                    ...result,
                    lessonId: lesson.id,
                    lessonTitle: lesson.title,
                    revision: lesson.revision,
                    answers,
                    completedAt,
                };
            }
        },
        quizAttemptSettled: (attempts, { payload: sentAttempt }) => {
            // A better attempt may have replaced the one that was being sent.
            if (attempts[sentAttempt.lessonId]?.completedAt === sentAttempt.completedAt) {
                delete attempts[sentAttempt.lessonId];
            }
        },
    },
});

export const { quizFinished, quizAttemptSettled } = quizAttemptsSlice.actions;
export const quizAttemptsReducer = quizAttemptsSlice.reducer;

export const selectPendingAttempts = (state) => state.quizAttempts;

export const selectPendingAttemptCount = (state) => Object.keys(state.quizAttempts).length;
