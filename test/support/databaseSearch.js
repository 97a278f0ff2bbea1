import pg from 'pg';

/** The names of the tables that have a row whose text, in any column, contains one of `texts`. */
export const findTablesContaining = async (pool, texts) => {
    const { rows: tables } = await pool.query(
        'SELECT tablename AS name FROM pg_tables WHERE schemaname = current_schema() ORDER BY 1',
    );
    const matchingNames = [];
    for (const { name } of tables) {
        const { rowCount } = await pool.query(
            `SELECT FROM ${pg.escapeIdentifier(name)} AS whole_row, unnest($1::text[]) AS search_text
             WHERE strpos(whole_row::text, search_text) > 0 LIMIT 1`,
            [texts],
        );
        if (rowCount > 0) {
            matchingNames.push(name);
        }
    }
    return matchingNames;
};
