import { randomUUID } from 'node:crypto';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createChallengeModel } from './challenges.js';
import { createClubModel } from './clubs.js';
import { createCommentModel } from './comments.js';
import { createEpochModel } from './epoch.js';
import { createEventModel } from './events.js';
import { createLeaderboardModel } from './leaderboard.js';
import { createMemberDataModel } from './memberData.js';
import { createMemberModel } from './members.js';
import { createLessonModel, createPickModel } from './learning.js';
import { createPostModel } from './posts.js';
import { createRecordModel } from './records.js';
import { createReportModel } from './reports.js';
import { createSignInCodeModel } from './signInCodes.js';
import { createTokenModel } from './tokens.js';
import { createUserModel } from './users.js';

/** Each table is an array of rows with camelCase fields. */
export const createTables = () => ({
    challengeEntries: [],
    challenges: [],
    clubs: [],
    epoch: randomUUID(),
    comments: [],
    events: [],
    posts: [],
    reactions: [],
    lessonProgress: [],
    lessons: [],
    picks: [],
    publishedQuizzes: [],
    records: [],
    reports: [],
    signInCodes: [],
    tokens: [],
    users: [],
});

/** In-memory versions of the methods of backend/models that requests use. */
export const createMemoryModels = (tables) => ({
    challenges: createChallengeModel(tables),
    clubs: createClubModel(tables),
    comments: createCommentModel(tables),
    epoch: createEpochModel(tables),
    lessons: createLessonModel(tables),
    picks: createPickModel(tables),
    rateLimits: { createLimiter: (options) => new RateLimiterMemory(options) },
    events: createEventModel(tables),
    leaderboard: createLeaderboardModel(tables),
    memberData: createMemberDataModel(tables),
    members: createMemberModel(tables),
    posts: createPostModel(tables),
    records: createRecordModel(tables),
    reports: createReportModel(tables),
    signInCodes: createSignInCodeModel(tables),
    tokens: createTokenModel(tables),
    users: createUserModel(tables),
});
