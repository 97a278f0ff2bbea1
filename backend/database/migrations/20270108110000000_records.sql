-- Up Migration

-- One row. A new value tells phones that the database was restored from a backup.
CREATE TABLE sync_epoch (epoch uuid NOT NULL);
CREATE UNIQUE INDEX sync_epoch_single_row ON sync_epoch ((true));
INSERT INTO sync_epoch VALUES (gen_random_uuid());

CREATE TABLE records (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    type text NOT NULL,
    updated_at timestamptz NOT NULL,
    -- users.last_revision when this version was written. A sync cursor is a revision.
    revision bigint NOT NULL,
    deleted boolean NOT NULL DEFAULT false,
    -- json, not jsonb: it is read whole, and keeps its key order for the export.
    data json CHECK ((data IS NULL) = deleted),
    -- data's `date`, for the types that have one.
    day date,
    done_set_count integer NOT NULL DEFAULT 0,
    byte_count integer GENERATED ALWAYS AS (coalesce(octet_length(data::text), 0)) STORED,
    PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX records_revision ON records (user_id, revision);
CREATE INDEX records_activity ON records (user_id, day) WHERE type IN ('session', 'drink');

-- The leaderboard's and challenges' metrics, derived from records by apply_changes.
CREATE TABLE daily_activity (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    day date NOT NULL,
    session_count integer NOT NULL,
    done_set_count integer NOT NULL,
    is_water_target_met boolean NOT NULL,
    PRIMARY KEY (user_id, day)
);

CREATE FUNCTION refresh_daily_activity(member_id uuid, changed_day date) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO daily_activity (user_id, day, session_count, done_set_count, is_water_target_met)
    SELECT member_id,
           changed_day,
           count(*) FILTER (WHERE type = 'session'),
           coalesce(sum(done_set_count), 0),
           -- The rule of summarizeWaterDay: a day's target is that of its newest drink.
           coalesce(
               round(sum((data ->> 'ml')::numeric) FILTER (WHERE type = 'drink'), 6) >= (
                   array_agg((data ->> 'targetMl')::numeric
                             ORDER BY (data ->> 'loggedAt')::timestamptz DESC, id DESC)
                   FILTER (WHERE type = 'drink')
               )[1],
               false)
    FROM records
    WHERE user_id = member_id AND day = changed_day AND type IN ('session', 'drink')
    ON CONFLICT (user_id, day) DO UPDATE
    SET session_count = excluded.session_count,
        done_set_count = excluded.done_set_count,
        is_water_target_met = excluded.is_water_target_met;
END
$$;

-- Applies `changes` in order and returns the status of each, or NULL if the member doesn't exist.
-- It is a function so that the lock, the writes and the commit take one round trip.
CREATE FUNCTION apply_changes(member_id uuid, changes json) RETURNS text[]
LANGUAGE plpgsql AS $$
DECLARE
    current_revision bigint;
    change record;
    stored record;
    statuses text[] := '{}';
    changed_days date[] := '{}';
BEGIN
    -- The lock makes a member's revisions commit in order, so that a pull never skips one.
    SELECT last_revision INTO current_revision FROM users WHERE id = member_id FOR NO KEY UPDATE;
    IF NOT FOUND THEN
        RETURN NULL;
    END IF;

    FOR change IN
        SELECT * FROM json_to_recordset(changes) AS (
            id uuid, type text, "updatedAt" timestamptz, deleted boolean, data json,
            day date, "doneSetCount" integer)
    LOOP
        SELECT type, updated_at, deleted, day INTO stored
        FROM records WHERE user_id = member_id AND id = change.id;

        -- For a new id, every field of `stored` is NULL and neither condition holds.
        IF stored.type <> change.type THEN
            statuses := array_append(statuses, 'rejected');
        ELSIF stored.deleted OR (stored.updated_at >= change."updatedAt" AND NOT change.deleted) THEN
            statuses := array_append(statuses, 'stale');
        ELSE
            current_revision := current_revision + 1;
            INSERT INTO records
                (user_id, id, type, updated_at, revision, deleted, data, day, done_set_count)
            VALUES (member_id, change.id, change.type, change."updatedAt", current_revision,
                    change.deleted, change.data, change.day, change."doneSetCount")
            ON CONFLICT (user_id, id) DO UPDATE
            SET updated_at = greatest(records.updated_at, excluded.updated_at),
                revision = excluded.revision,
                deleted = excluded.deleted,
                data = excluded.data,
                day = excluded.day,
                done_set_count = excluded.done_set_count;
            statuses := array_append(statuses, 'applied');
            IF change.type IN ('session', 'drink') THEN
                changed_days := changed_days || ARRAY[stored.day, change.day];
            END IF;
        END IF;
    END LOOP;

    UPDATE users SET last_revision = current_revision
    WHERE id = member_id AND last_revision < current_revision;

    PERFORM refresh_daily_activity(member_id, day)
    FROM (SELECT DISTINCT unnest(changed_days) AS day) AS days
    WHERE day IS NOT NULL;

    RETURN statuses;
END
$$;
