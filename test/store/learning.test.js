import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { editorBackupSaved, editorBackupsReducer } from '../../mobile/src/store/editorBackups.js';
import {
    quizAttemptSettled,
    quizAttemptsReducer,
    quizFinished,
} from '../../mobile/src/store/quizAttempts.js';
import { buildLesson } from '../support/learningFixtures.js';

describe('pending quiz attempts', () => {
    const lesson = buildLesson({ id: 'lesson', revision: 2 });
    const lowScoreAction = quizFinished({
        lesson,
        answers: [0, 1, 1],
        completedAt: '2027-01-08T10:00:00Z',
    });
    const highScoreAction = quizFinished({
        lesson,
        answers: [0, 0, 0],
        completedAt: '2027-01-08T10:05:00Z',
    });

    it('keeps the better of two attempts at one lesson', () => {
        const attempts = [highScoreAction, lowScoreAction].reduce(quizAttemptsReducer, {});
        assert.deepEqual(attempts.lesson.answers, [0, 0, 0]);
    });

    it('keeps an attempt that replaced the one being sent', () => {
        const sentAttempts = quizAttemptsReducer({}, lowScoreAction);
        const actions = [highScoreAction, quizAttemptSettled(sentAttempts.lesson)];
        assert.equal(actions.reduce(quizAttemptsReducer, sentAttempts).lesson.score, 3);
    });
});

describe('editor backups', () => {
    const saveBody = (body) =>
        editorBackupSaved({ id: 'lesson', collection: 'lessons', values: { body } });

    it('keeps the previous backup when a paste would exceed the row limit', () => {
        const actions = [saveBody('Warm up.'), saveBody('x'.repeat(2_000_000))];
        assert.equal(actions.reduce(editorBackupsReducer, {}).lesson.values.body, 'Warm up.');
    });
});
