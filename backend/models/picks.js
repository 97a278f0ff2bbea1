import { BUILT_IN_PICKS } from '../content/picks.js';
import { createContentWrites } from './clubContent.js';

const PICK_COLUMNS =
    'id, club_id AS "clubId", title, summary, paper_url AS "paperUrl", published, revision';

// Picks are listed newest first, so the built-in ones are inserted in reverse.
export const insertBuiltInPicks = (transaction, clubId) =>
    transaction.query(
        `INSERT INTO picks (club_id, title, summary, paper_url, published)
         SELECT $1, value ->> 'title', value ->> 'summary', value ->> 'paperUrl', true
         FROM jsonb_array_elements($2) WITH ORDINALITY ORDER BY ordinality DESC`,
        [clubId, JSON.stringify(BUILT_IN_PICKS)],
    );

const upsertPick = (transaction, clubId, { id, title, summary, paperUrl, published }) =>
    transaction.queryRow(
        `INSERT INTO picks (club_id, id, title, summary, paper_url, published)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (club_id, id) DO UPDATE
         SET title = $3, summary = $4, paper_url = $5, published = $6, revision = picks.revision + 1
         RETURNING ${PICK_COLUMNS}`,
        [clubId, id, title, summary, paperUrl, published],
    );

export const createPickModel = (database) => ({
    ...createContentWrites(database, { tableName: 'picks', upsertItem: upsertPick }),

    listItems: ({ clubId, includeDrafts }) =>
        database.queryRows(
            `SELECT ${PICK_COLUMNS} FROM picks
             WHERE club_id = $1 AND (published OR $2) ORDER BY creation_order DESC`,
            [clubId, includeDrafts],
        ),
});
