import { REACTION_TYPES } from '../../../common/rules/feed.js';
import { FOUNDER_USERNAME } from '../members.js';

// Oldest first. A comment is `[username, body, reasonsByReporter]`.
const SAMPLE_POSTS = [
    {
        username: 'priya',
        body: 'Welcome to Northfield Fitness Club! Every year group is welcome, and you need no experience at all. Say hello below.',
        reactionCount: 12,
        comments: [
            ['ella', "Hello! I'm in Year 7. Is it OK if I've never done this before?"],
            ['priya', 'Of course, Ella. We all start with no weight on the bar.'],
            ['tomasz', 'Hi everyone 👋'],
        ],
    },
    {
        username: 'marcus',
        body: 'A blue water bottle and one trainer were left in the weights room. They are at the PE office.',
        reactionCount: 3,
        comments: [
            ['kofi', 'The bottle is mine, thanks!'],
            [
                'ben',
                'Selling energy drinks by the bike sheds, £1 each',
                { mei: 'Spam or something else', zoe: 'Someone could get hurt' },
            ],
        ],
    },
    {
        username: 'marcus',
        body: 'New to the club? Our next session is all about squat technique with an empty bar. Bring a water bottle.',
        reactionCount: 8,
        comments: [
            ['aisha', 'Do we need to bring our own kit?'],
            ['marcus', 'Just your PE kit and trainers.'],
        ],
    },
    {
        username: 'priya',
        body: 'A new challenge is open. Any session counts, even a short one at home. Find it under Challenges and tap Join.',
        reactionCount: 10,
        comments: [
            ['alexandra', 'Does a stretching session count?'],
            ['priya', 'Yes, as long as you log it and tick a set.'],
            ['sam', "I'm in 💪"],
            ['jordan', 'Rest days matter too. Pace yourselves!'],
        ],
    },
];

const seedComment = async (getMember, postId, [username, body, reasonsByReporter = {}]) => {
    const comment = await (
        await getMember(username)
    ).api.post(`/posts/${postId}/comments`, { body });
    for (const [reporterName, reason] of Object.entries(reasonsByReporter)) {
        const { api } = await getMember(reporterName);
        await api.post('/reports', { targetType: 'comment', targetId: comment.id, reason });
    }
};

export const seedFeed = async ({ getMember, getAllMembers }) => {
    const [founder, deputy] = await Promise.all([FOUNDER_USERNAME, 'marcus'].map(getMember));
    await founder.api.patch(`/members/${deputy.user.id}`, { role: 'admin' });

    const members = await getAllMembers();
    for (const { username, body, reactionCount, comments } of SAMPLE_POSTS) {
        const { api } = await getMember(username);
        const post = await api.post('/posts', { body });
        for (const [index, member] of members.slice(-reactionCount).entries()) {
            const type = REACTION_TYPES[(index % 6) % REACTION_TYPES.length];
            await member.api.put(`/posts/${post.id}/reaction`, { type });
        }
        for (const comment of comments) {
            await seedComment(getMember, post.id, comment);
        }
    }
};
