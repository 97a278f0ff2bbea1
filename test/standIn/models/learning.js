import { randomUUID } from 'node:crypto';
import { omit, pick, remove } from 'es-toolkit';
import { BUILT_IN_LESSONS } from '../../../backend/content/lessons.js';
import { BUILT_IN_PICKS } from '../../../backend/content/picks.js';
import { isBetterResult } from '../../../common/rules/lessons.js';

const matchItem = (clubId, id) => (row) => row.clubId === clubId && row.id === id;

const upsertRow = (rows, clubId, item) => {
    const storedRow = rows.find(matchItem(clubId, item.id));
    if (storedRow) {
        return Object.assign(storedRow, item, { revision: storedRow.revision + 1 });
    }
    rows.push({ ...item, clubId, revision: 1 });
    return rows.at(-1);
};

const upsertLesson = (tables, clubId, lesson) => {
    const row = upsertRow(tables.lessons, clubId, lesson);
    if (row.published) {
        tables.publishedQuizzes.push({ ...row });
    }
    return row;
};

const upsertPick = (tables, clubId, item) => upsertRow(tables.picks, clubId, item);

const listVisibleItems = (rows, { clubId, includeDrafts }) =>
    rows.filter((row) => row.clubId === clubId && (row.published || includeDrafts));

const createContentWrites = (tables, tableName, upsertItem) => ({
    saveItem: async (clubId, item, checkStoredItem) => {
        checkStoredItem?.(tables[tableName].find(matchItem(clubId, item.id)));
        return upsertItem(tables, clubId, item);
    },

    deleteItem: async (clubId, id) => {
        remove(tables.publishedQuizzes, matchItem(clubId, id));
        return remove(tables[tableName], matchItem(clubId, id)).length === 1;
    },
});

export const insertBuiltInContent = (tables, clubId) => {
    const toPublishedItem = (item) => ({ ...item, id: randomUUID(), published: true });
    BUILT_IN_LESSONS.forEach((lesson) => upsertLesson(tables, clubId, toPublishedItem(lesson)));
    BUILT_IN_PICKS.toReversed().forEach((item) =>
        upsertPick(tables, clubId, toPublishedItem(item)),
    );
};

export const createLessonModel = (tables) => {
    const findProgress = (userId, lessonId) =>
        tables.lessonProgress.find((row) => row.userId === userId && row.lessonId === lessonId);

    return {
        ...createContentWrites(tables, 'lessons', upsertLesson),

        listItems: async (filter) =>
            listVisibleItems(tables.lessons, filter).map((lesson) => {
                const row = findProgress(filter.userId, lesson.id);
                const progress = row ? pick(row, ['score', 'total', 'completedAt']) : null;
                return { ...lesson, progress };
            }),

        findPublishedQuiz: async ({ clubId, lessonId, revision }) => {
            const isLesson = matchItem(clubId, lessonId);
            revision ??= tables.lessons.find(isLesson)?.revision;
            const row = tables.publishedQuizzes.find(
                (candidate) => isLesson(candidate) && candidate.revision === revision,
            );
            return row ? { lessonTitle: row.title, quiz: row.quiz } : null;
        },

        saveProgress: async (progress) => {
            const storedRow = findProgress(progress.userId, progress.lessonId);
            if (!storedRow) {
                tables.lessonProgress.push(progress);
            } else if (isBetterResult(progress, storedRow)) {
                Object.assign(storedRow, omit(progress, ['completedAt']));
            }
        },
    };
};

export const createPickModel = (tables) => ({
    ...createContentWrites(tables, 'picks', upsertPick),
    listItems: async (filter) => listVisibleItems(tables.picks, filter).reverse(),
});
