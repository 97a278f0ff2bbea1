-- Up Migration

-- One row per occurrence, so that one week of a series can be moved or cancelled.
CREATE TABLE events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    -- The idempotency key of the request that created the series. A single event is a series of one.
    series_id uuid NOT NULL,
    series_index integer NOT NULL,
    is_repeating boolean NOT NULL,
    title text NOT NULL,
    -- Milliseconds, the precision of a paging cursor.
    starts_at timestamptz(3) NOT NULL,
    location text NOT NULL,
    notes text NOT NULL,
    UNIQUE (club_id, series_id, series_index)
);
CREATE INDEX events_starts_at ON events (club_id, starts_at, id);

CREATE TABLE challenges (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    request_id uuid NOT NULL,
    title text NOT NULL,
    metric text NOT NULL CHECK (metric IN ('sessions', 'sets', 'waterDays')),
    goal integer NOT NULL CHECK (goal > 0),
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date >= start_date),
    UNIQUE (club_id, request_id)
);
CREATE INDEX challenges_end_date ON challenges (club_id, end_date);

CREATE TABLE challenge_entries (
    challenge_id uuid NOT NULL REFERENCES challenges ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Always equals compute_challenge_progress. Stored so that a ranking reads one row per member.
    progress integer NOT NULL DEFAULT 0,
    joined_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (challenge_id, user_id)
);
CREATE INDEX challenge_entries_user_id ON challenge_entries (user_id, challenge_id);

CREATE FUNCTION compute_challenge_progress(challenge challenges, member_id uuid) RETURNS integer
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (
        SELECT coalesce(sum(CASE challenge.metric
                                WHEN 'sessions' THEN session_count
                                WHEN 'sets' THEN done_set_count
                                WHEN 'waterDays' THEN is_water_target_met::integer
                            END), 0)
        FROM daily_activity
        WHERE user_id = member_id AND day BETWEEN challenge.start_date AND challenge.end_date);
END
$$;

CREATE FUNCTION refresh_challenge_progress() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    -- An edit of a challenge locks its entries too, so whichever commits last sees both changes.
    PERFORM FROM challenge_entries WHERE user_id = NEW.user_id
    ORDER BY challenge_id FOR NO KEY UPDATE;
    IF FOUND THEN
        UPDATE challenge_entries SET progress = compute_challenge_progress(challenges, user_id)
        FROM challenges
        WHERE user_id = NEW.user_id AND challenges.id = challenge_id
          AND NEW.day BETWEEN start_date AND end_date;
    END IF;
    RETURN NULL;
END
$$;

-- The conditions skip most drinks, which change no metric.
CREATE TRIGGER refresh_progress_after_insert AFTER INSERT ON daily_activity
FOR EACH ROW WHEN (NEW.session_count > 0 OR NEW.is_water_target_met)
EXECUTE FUNCTION refresh_challenge_progress();

CREATE TRIGGER refresh_progress_after_update AFTER UPDATE ON daily_activity
FOR EACH ROW WHEN (OLD.* IS DISTINCT FROM NEW.*)
EXECUTE FUNCTION refresh_challenge_progress();

CREATE FUNCTION delete_challenge_entries() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM challenge_entries WHERE user_id = OLD.id;
    RETURN NULL;
END
$$;

CREATE TRIGGER delete_entries_after_leaving_club AFTER UPDATE OF club_id ON users
FOR EACH ROW WHEN (OLD.club_id IS DISTINCT FROM NEW.club_id)
EXECUTE FUNCTION delete_challenge_entries();
