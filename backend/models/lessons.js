import { BUILT_IN_LESSONS } from '../content/lessons.js';
import { createContentWrites } from './clubContent.js';

const LESSON_COLUMNS = 'id, club_id AS "clubId", title, topic, body, quiz, published, revision';

const archivePublishedQuizzes = (transaction, clubId, lessonIds) =>
    transaction.query(
        `INSERT INTO published_quizzes (club_id, lesson_id, revision, lesson_title, quiz)
         SELECT club_id, id, revision, title, quiz FROM lessons
         WHERE club_id = $1 AND id = ANY ($2) AND published`,
        [clubId, lessonIds],
    );

export const insertBuiltInLessons = async (transaction, clubId) => {
    const rows = await transaction.queryRows(
        `INSERT INTO lessons (club_id, title, topic, body, quiz, published)
         SELECT $1, value ->> 'title', value ->> 'topic', value ->> 'body', value -> 'quiz', true
         FROM jsonb_array_elements($2) WITH ORDINALITY ORDER BY ordinality
         RETURNING id`,
        [clubId, JSON.stringify(BUILT_IN_LESSONS)],
    );
    const lessonIds = rows.map(({ id }) => id);
    await archivePublishedQuizzes(transaction, clubId, lessonIds);
};

const upsertLesson = async (transaction, clubId, { id, title, topic, body, quiz, published }) => {
    const lesson = await transaction.queryRow(
        `INSERT INTO lessons (club_id, id, title, topic, body, quiz, published)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (club_id, id) DO UPDATE
         SET title = $3, topic = $4, body = $5, quiz = $6, published = $7,
             revision = lessons.revision + 1
         RETURNING ${LESSON_COLUMNS}`,
        [clubId, id, title, topic, body, JSON.stringify(quiz), published],
    );
    await archivePublishedQuizzes(transaction, clubId, [id]);
    return lesson;
};

export const createLessonModel = (database) => ({
    ...createContentWrites(database, { tableName: 'lessons', upsertItem: upsertLesson }),

    /** Oldest first, each with the `progress` of `userId` or null. */
    listItems: async ({ clubId, userId, includeDrafts }) => {
        const rows = await database.queryRows(
            `SELECT ${LESSON_COLUMNS}, score, total, completed_at AS "completedAt"
             FROM lessons LEFT JOIN lesson_progress ON user_id = $2 AND lesson_id = id
             WHERE club_id = $1 AND (published OR $3) ORDER BY creation_order`,
            [clubId, userId, includeDrafts],
        );
        return rows.map(({ score, total, completedAt, ...lesson }) => ({
            ...lesson,
            progress: completedAt && { score, total, completedAt },
        }));
    },

    /** `{ lessonTitle, quiz }` of `revision`, by default the current one, if it was published. */
    findPublishedQuiz: ({ clubId, lessonId, revision }) =>
        database.queryRow(
            `SELECT lesson_title AS "lessonTitle", quiz FROM published_quizzes
             WHERE club_id = $1 AND lesson_id = $2 AND revision =
                 coalesce($3, (SELECT revision FROM lessons WHERE club_id = $1 AND id = $2))`,
            [clubId, lessonId, revision],
        ),

    /** Keeps the best score as a fraction of its total, and the earliest completion. */
    saveProgress: ({ userId, lessonId, lessonTitle, score, total, completedAt }) =>
        database.query(
            `INSERT INTO lesson_progress AS stored
                 (user_id, lesson_id, lesson_title, score, total, completed_at)
             VALUES ($1, $2, $3, $4, $5, $6)
             ON CONFLICT (user_id, lesson_id) DO UPDATE
             SET lesson_title = $3, score = $4, total = $5,
                 completed_at = least(stored.completed_at, $6)
             WHERE $4 * stored.total > stored.score * $5`,
            [userId, lessonId, lessonTitle, score, total, completedAt],
        ),
});
