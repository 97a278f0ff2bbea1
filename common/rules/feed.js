export const REACTION_TYPES = ['strong', 'fire', 'clap', 'heart'];

/** The number of open reports at which a post or comment is hidden. */
export const HIDING_REPORT_COUNT = 3;

/** The author shown on a post whose author has left the club or deleted their account. */
export const FORMER_ADMIN_NAME = 'Former admin';

/** `post` as it reads once the member's reaction is `type`, or null for none. Idempotent. */
export const applyReaction = (post, type) => {
    const reactions = { ...post.reactions };
    if (post.myReaction) {
        reactions[post.myReaction] -= 1;
    }
    if (type) {
        reactions[type] += 1;
    }
    return { ...post, reactions, myReaction: type };
};
