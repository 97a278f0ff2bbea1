/** What members call each `targetType`. */
export const TARGET_NOUNS = { post: 'announcement', comment: 'comment' };
