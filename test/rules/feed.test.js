import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { applyReaction } from '../../common/rules/feed.js';
import { filterMembersByName } from '../../common/rules/membership.js';

describe('applyReaction', () => {
    const post = { reactions: { strong: 2, fire: 1, clap: 0, heart: 0 }, myReaction: 'strong' };

    it("moves the member's count to the new type", () => {
        assert.deepEqual(applyReaction(post, 'fire'), {
            reactions: { strong: 1, fire: 2, clap: 0, heart: 0 },
            myReaction: 'fire',
        });
    });

    it('removes the reaction for null', () => {
        assert.equal(applyReaction(post, null).reactions.strong, 1);
    });

    it('changes nothing when the post already holds the reaction', () => {
        assert.deepEqual(applyReaction(post, 'strong'), post);
    });
});

describe('filterMembersByName', () => {
    const members = [{ displayName: 'Zoë O’Connell' }, { displayName: 'Tomasz Wójcik' }];

    it('ignores case, accents, apostrophes and word order', () => {
        assert.deepEqual(filterMembersByName(members, " o'conn ZOE "), [members[0]]);
    });

    it('returns everyone for an empty search', () => {
        assert.deepEqual(filterMembersByName(members, ''), members);
    });
});
