import { getWeekStart } from '../../common/rules/days.js';
import { buildChallenge, buildEvent, getRelativeDay } from './clubActivities.js';
import { sendReports, toTarget } from './clubFixture.js';
import { buildLesson, buildPick } from './learningFixtures.js';

const TEXT = { body: 'Hello' };

// Each of these takes the club's `{ admin, member }` and creates one item in it.
const createPost = ({ admin }) => admin.api.post('/posts', TEXT);
const createEvent = ({ admin }) => admin.api.post('/events', buildEvent());
const createChallenge = ({ admin }) => admin.api.post('/challenges', buildChallenge());
const createLesson = ({ admin }) => admin.api.post('/lessons', buildLesson());
const createPick = ({ admin }) => admin.api.post('/picks', buildPick());
const createComment = async (club) =>
    club.member.api.post(`/posts/${(await createPost(club)).id}/comments`, TEXT);
const createReportedPost = async (club) => {
    const post = await createPost(club);
    await sendReports([club.member], post);
    return post;
};
const getMember = ({ member }) => member.user;

/**
 * Every route, as `[access, { getItem, body, query }]`.
 * - `getItem(club)` gives an item of the club. Its id fills `:id`, and no outsider may receive it.
 * - `body` is a valid body, or a function that builds one that refers to the item.
 */
export const ROUTE_ACCESS = {
    'GET /health': ['public'],
    'GET /sign-in': ['public'],
    'POST /auth/magic-link': ['public'],
    'POST /auth/verify': ['public'],
    'POST /auth/password': ['public'],

    'POST /auth/sign-out': ['signedIn'],
    'GET /me': ['signedIn'],
    'PATCH /me': ['signedIn', { body: { displayName: 'Sam' } }],
    'DELETE /me': ['signedIn'],
    'GET /me/export': ['signedIn', { getItem: createComment }],
    'GET /me/export/summary': ['signedIn'],
    'PUT /me/targets': ['signedIn'],
    'PUT /me/password': ['signedIn'],
    'POST /sync': ['signedIn', { body: { cursor: 0, changes: [] } }],
    'POST /clubs': ['signedIn', { body: { name: 'Runners' } }],
    'POST /clubs/join': ['signedIn'],

    'POST /clubs/leave': ['member'],
    'POST /clubs/invite-code': ['admin'],
    'GET /members': ['member', { getItem: getMember }],
    'PATCH /members/:id': ['admin', { getItem: getMember, body: { role: 'admin' } }],
    'DELETE /members/:id': ['admin', { getItem: getMember }],

    'GET /feed': ['member', { getItem: createPost }],
    'POST /posts': ['admin', { body: TEXT }],
    'GET /posts/:id': ['member', { getItem: createPost }],
    'PATCH /posts/:id': ['admin', { getItem: createPost, body: TEXT }],
    'DELETE /posts/:id': ['admin', { getItem: createPost }],
    'PUT /posts/:id/reaction': ['member', { getItem: createPost, body: { type: 'fire' } }],
    'DELETE /posts/:id/reaction': ['member', { getItem: createPost }],
    'GET /posts/:id/comments': ['member', { getItem: createPost }],
    'POST /posts/:id/comments': ['member', { getItem: createPost, body: TEXT }],
    'DELETE /comments/:id': ['member', { getItem: createComment }],

    'POST /reports': [
        'member',
        { getItem: createComment, body: (item) => ({ ...toTarget(item), reason: 'Spam' }) },
    ],
    'GET /reports': ['admin', { getItem: createReportedPost }],
    'POST /reports/resolve': [
        'admin',
        { getItem: createReportedPost, body: (item) => ({ ...toTarget(item), state: 'kept' }) },
    ],

    'GET /leaderboard': [
        'member',
        { getItem: getMember, query: `?weekStart=${getWeekStart(getRelativeDay(0))}` },
    ],
    'GET /challenges': ['member', { getItem: createChallenge }],
    'POST /challenges': ['admin', { body: buildChallenge() }],
    'PUT /challenges/:id': ['admin', { getItem: createChallenge, body: buildChallenge() }],
    'DELETE /challenges/:id': ['admin', { getItem: createChallenge }],
    'POST /challenges/:id/join': ['member', { getItem: createChallenge }],
    'POST /challenges/:id/leave': ['member', { getItem: createChallenge }],

    'GET /events': ['member', { getItem: createEvent }],
    'POST /events': ['admin', { body: buildEvent() }],
    'GET /events/:id': ['member', { getItem: createEvent }],
    'PUT /events/:id': ['admin', { getItem: createEvent, body: buildEvent() }],
    'DELETE /events/:id': ['admin', { getItem: createEvent }],

    'GET /lessons': ['member', { getItem: createLesson }],
    'POST /lessons': ['admin', { body: buildLesson() }],
    'PUT /lessons/:id': ['admin', { getItem: createLesson, body: buildLesson() }],
    'DELETE /lessons/:id': ['admin', { getItem: createLesson }],
    'POST /lessons/:id/attempts': [
        'member',
        { getItem: createLesson, body: { answers: [0, 0, 0] } },
    ],
    'GET /picks': ['member', { getItem: createPick }],
    'POST /picks': ['admin', { body: buildPick() }],
    'PUT /picks/:id': ['admin', { getItem: createPick, body: buildPick() }],
    'DELETE /picks/:id': ['admin', { getItem: createPick }],
};
