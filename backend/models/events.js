const EVENT_COLUMNS = `
    events.id, club_id AS "clubId", title, events.starts_at AS "startsAt", location, notes,
    is_repeating AS "isRepeating"`;

export const createEventModel = (database) => ({
    /** Soonest first. `from` and `to` are inclusive, and `after` is `{ timestamp, id }`. */
    listEvents: (clubId, { from, to, after, limit }) =>
        database.queryRows(
            `SELECT ${EVENT_COLUMNS} FROM events
             WHERE club_id = $1
               AND starts_at BETWEEN coalesce($2::timestamptz, '-infinity')
                                 AND coalesce($3::timestamptz, 'infinity')
               AND ($4::timestamptz IS NULL OR (starts_at, id) > ($4, $5::uuid))
             ORDER BY starts_at, id LIMIT $6`,
            [clubId, from, to, after?.timestamp, after?.id, limit],
        ),

    /** Returns the event, then the later events of its series; empty if there is no such event. */
    listSeriesFrom: (clubId, eventId) =>
        database.queryRows(
            `SELECT ${EVENT_COLUMNS}
             FROM events
             JOIN (SELECT series_id, starts_at FROM events WHERE club_id = $1 AND id = $2) AS target
                  USING (series_id)
             WHERE club_id = $1 AND (id = $2 OR events.starts_at > target.starts_at)
             ORDER BY events.starts_at`,
            [clubId, eventId],
        ),

    /** Creates or replaces the series `seriesId`, one event per start time. Returns the first. */
    saveSeries: (clubId, { seriesId, startTimes, title, location, notes }) =>
        database.queryRow(
            `WITH deleted AS (
                 DELETE FROM events
                 WHERE club_id = $1 AND series_id = $2
                   AND series_index >= cardinality($3::timestamptz[])
             ), saved AS (
                 INSERT INTO events (club_id, series_id, series_index, is_repeating, starts_at,
                                     title, location, notes)
                 SELECT $1, $2, ordinality - 1, cardinality($3) > 1, starts_at, $4, $5, $6
                 FROM unnest($3) WITH ORDINALITY AS occurrences (starts_at)
                 ON CONFLICT (club_id, series_id, series_index) DO UPDATE
                 SET is_repeating = excluded.is_repeating, starts_at = excluded.starts_at,
                     title = excluded.title, location = excluded.location, notes = excluded.notes
                 RETURNING *
             )
             SELECT ${EVENT_COLUMNS} FROM saved AS events WHERE series_index = 0`,
            [clubId, seriesId, startTimes, title, location, notes],
        ),

    /** Ignores `laterEvents` of any other series. Returns null if there is no such event. */
    updateEvent: async (clubId, eventId, { title, location, notes, startsAt, laterEvents }) => {
        const events = await database.queryRows(
            `UPDATE events SET title = $3, location = $4, notes = $5, starts_at = edits."startsAt"
             FROM json_to_recordset($6) AS edits (id uuid, "startsAt" timestamptz)
             WHERE events.id = edits.id AND club_id = $1
               AND series_id = (SELECT series_id FROM events WHERE club_id = $1 AND id = $2)
             RETURNING ${EVENT_COLUMNS}`,
            [
                clubId,
                eventId,
                title,
                location,
                notes,
                JSON.stringify([{ id: eventId, startsAt }, ...laterEvents]),
            ],
        );
        return events.find(({ id }) => id === eventId) ?? null;
    },

    deleteEvents: (clubId, eventIds) =>
        database.query('DELETE FROM events WHERE club_id = $1 AND id = ANY($2)', [
            clubId,
            eventIds,
        ]),
});
