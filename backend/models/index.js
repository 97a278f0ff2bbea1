import { createChallengeModel } from './challenges.js';
import { createClubModel } from './clubs.js';
import { createCommentModel } from './comments.js';
import { createEpochModel } from './epoch.js';
import { createEventModel } from './events.js';
import { createLeaderboardModel } from './leaderboard.js';
import { createMemberDataModel } from './memberData.js';
import { createMemberModel } from './members.js';
import { createLessonModel } from './lessons.js';
import { createPickModel } from './picks.js';
import { createPostModel } from './posts.js';
import { createRateLimitModel } from './rateLimits.js';
import { createRecordModel } from './records.js';
import { createReportModel } from './reports.js';
import { createSignInCodeModel } from './signInCodes.js';
import { createTokenModel } from './tokens.js';
import { createUserModel } from './users.js';

export const createModels = (database) => ({
    challenges: createChallengeModel(database),
    clubs: createClubModel(database),
    comments: createCommentModel(database),
    epoch: createEpochModel(database),
    events: createEventModel(database),
    leaderboard: createLeaderboardModel(database),
    memberData: createMemberDataModel(database),
    members: createMemberModel(database),
    lessons: createLessonModel(database),
    picks: createPickModel(database),
    posts: createPostModel(database),
    rateLimits: createRateLimitModel(database),
    records: createRecordModel(database),
    reports: createReportModel(database),
    signInCodes: createSignInCodeModel(database),
    tokens: createTokenModel(database),
    users: createUserModel(database),
});
