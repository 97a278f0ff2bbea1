// The tables come from PostgreSQL's catalogue. A new column that refers to a member fails here
// until it is exported (or excused), deleted, and filled by createAdminWithEveryRecordType.
import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { difference } from 'es-toolkit';
import { isEmpty } from 'es-toolkit/compat';
import { hashText } from '../../backend/security/secrets.js';
import { findTablesContaining } from '../support/databaseSearch.js';
import { createAdminWithEveryRecordType, reportItem } from '../support/everyRecordType.js';
import { startTestServer } from '../support/testServer.js';

const EXPORT_FIELDS_BY_COLUMN = {
    'challenge_entries.user_id': 'challengeEntries',
    'clubs.created_by': 'foundedClubs',
    'comments.author_id': 'comments',
    'lesson_progress.user_id': 'lessonProgress',
    'posts.author_id': 'posts',
    'reactions.user_id': 'reactions',
    'records.user_id': 'sessions',
    'reports.reporter_id': 'reports',
    'reports.resolved_by': 'resolvedReports',
    'users.email': 'user',
};

// Excused from the export only. Nothing is excused from deletion.
const EXCLUSION_REASONS_BY_COLUMN = {
    'daily_activity.user_id': 'Derived from the exported sessions and drinks.',
    'report_snapshots.author_id': "Another member's report. It would reveal that one is open.",
    'sign_in_codes.email_hash': 'A credential.',
    'tokens.user_id': 'A credential.',
};

const server = await startTestServer();
after(server.stop);

// The name pattern catches a column that lacks its foreign key.
const { rows: memberColumns } = await server.pool.query(
    `SELECT relname AS "tableName", attname AS "columnName", relname || '.' || attname AS name
     FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
     WHERE relkind IN ('r', 'p', 'm') AND relnamespace = current_schema()::regnamespace
       AND (attname ~ '(user|member|author|admin)_id|_by$|email' OR EXISTS (
           SELECT FROM pg_constraint
           WHERE confrelid = 'users'::regclass AND conrelid = attrelid AND attnum = ANY(conkey)))`,
);

const createMemberInEveryTable = async () => {
    const { admin, classmate, comment } = await createAdminWithEveryRecordType(server);
    await reportItem(classmate, 'comment', comment);
    await admin.api.post('/auth/magic-link', { email: admin.email });
    const { id, email } = admin.user;
    return { ...admin, identifiers: [id, email, hashText(id), hashText(email)] };
};

describe('each column that refers to a member', () => {
    it('is exported, or excused by name', () => {
        assert.deepEqual(
            memberColumns.map(({ name }) => name).sort(),
            Object.keys({ ...EXPORT_FIELDS_BY_COLUMN, ...EXCLUSION_REASONS_BY_COLUMN }).sort(),
        );
    });

    it("has a row of the fixture's member", async () => {
        const { identifiers } = await createMemberInEveryTable();
        for (const { tableName, columnName, name } of memberColumns) {
            const { rowCount } = await server.pool.query(
                `SELECT FROM ${tableName} WHERE ${columnName}::text = ANY($1)`,
                [identifiers],
            );
            assert.ok(rowCount > 0, `The fixture leaves ${name} empty`);
        }
    });

    it('fills its field of the export', async () => {
        const { api } = await createMemberInEveryTable();
        const document = await api.get('/me/export');
        const filledFields = Object.keys(document).filter((field) => !isEmpty(document[field]));
        assert.deepEqual(difference(Object.values(EXPORT_FIELDS_BY_COLUMN), filledFields), []);
    });

    it("loses the member's id, address and their hashes on deletion", async () => {
        const { api, identifiers } = await createMemberInEveryTable();
        await api.delete('/me');
        assert.deepEqual(await findTablesContaining(server.pool, identifiers), []);
    });
});
