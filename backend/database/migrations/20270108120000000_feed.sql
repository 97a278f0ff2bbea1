-- Up Migration

-- A post or comment is `hidden` once reports hide it, and also `removed` once an admin confirms.
-- `request_id` is the author's idempotency key, so that a retried request inserts nothing.
CREATE TABLE posts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    position bigint GENERATED ALWAYS AS IDENTITY,
    club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    request_id uuid,
    body text NOT NULL,
    hidden boolean NOT NULL DEFAULT false,
    removed boolean NOT NULL DEFAULT false,
    -- Both counts are maintained by triggers, so the feed's cost doesn't grow with the club.
    reaction_counts jsonb NOT NULL DEFAULT '{"strong": 0, "fire": 0, "clap": 0, "heart": 0}',
    comment_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    edited_at timestamptz,
    UNIQUE (author_id, club_id, request_id)
);
CREATE INDEX posts_feed ON posts (club_id, position);
CREATE INDEX posts_awaiting_review ON posts (club_id) WHERE hidden AND NOT removed;

CREATE TABLE reactions (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL CHECK (type IN ('strong', 'fire', 'clap', 'heart')),
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX reactions_user_id ON reactions (user_id);

CREATE TABLE comments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    position bigint GENERATED ALWAYS AS IDENTITY,
    club_id uuid NOT NULL,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Shown once the author has left, so that a removed member can't reach the club by renaming.
    author_name text NOT NULL,
    request_id uuid,
    body text NOT NULL,
    hidden boolean NOT NULL DEFAULT false,
    removed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (author_id, post_id, request_id)
);
CREATE INDEX comments_thread ON comments (post_id, position);
CREATE INDEX comments_awaiting_review ON comments (club_id) WHERE hidden AND NOT removed;

CREATE VIEW report_targets AS
SELECT 'post' AS type, id, club_id, id AS post_id, author_id, NULL AS author_name, body, hidden,
       removed
FROM posts
UNION ALL
SELECT 'comment', id, club_id, post_id, author_id, author_name, body, hidden, removed
FROM comments;

CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    target_type text NOT NULL CHECK (target_type IN ('post', 'comment')),
    -- Not a foreign key: a report outlives its target.
    target_id uuid NOT NULL,
    -- The reported post, or the one that the reported comment is under.
    post_id uuid REFERENCES posts ON DELETE SET NULL,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason text NOT NULL,
    note text NOT NULL DEFAULT '',
    state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'kept', 'removed')),
    resolved_by uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (reporter_id, target_id)
);
CREATE INDEX reports_queue ON reports (club_id, state, target_id);
CREATE INDEX reports_post_id ON reports (post_id);
CREATE INDEX reports_resolved_by ON reports (resolved_by);

-- What the reporter of an open report saw. It survives an edit or deletion of the target, and is
-- deleted with its author's account.
CREATE TABLE report_snapshots (
    report_id uuid PRIMARY KEY REFERENCES reports ON DELETE CASCADE,
    author_id uuid REFERENCES users ON DELETE CASCADE,
    author_name text,
    body text NOT NULL,
    -- Set when the author demotes or removes another admin while the report is open.
    is_author_recused boolean NOT NULL DEFAULT false
);
CREATE INDEX report_snapshots_author_id ON report_snapshots (author_id);

CREATE FUNCTION update_reaction_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE posts
    SET reaction_counts = (
        SELECT jsonb_object_agg(key, value::integer
                                     + (key IS NOT DISTINCT FROM NEW.type)::integer
                                     - (key IS NOT DISTINCT FROM OLD.type)::integer)
        FROM jsonb_each(reaction_counts))
    WHERE id = coalesce(NEW.post_id, OLD.post_id);
    RETURN NULL;
END
$$;
CREATE TRIGGER reactions_count AFTER INSERT OR UPDATE OF type OR DELETE ON reactions
FOR EACH ROW EXECUTE FUNCTION update_reaction_counts();

CREATE FUNCTION update_comment_count() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE posts
    SET comment_count = comment_count + (NEW.hidden IS FALSE)::integer
                                      - (OLD.hidden IS FALSE)::integer
    WHERE id = coalesce(NEW.post_id, OLD.post_id);
    RETURN NULL;
END
$$;
CREATE TRIGGER comments_count AFTER INSERT OR UPDATE OF hidden OR DELETE ON comments
FOR EACH ROW EXECUTE FUNCTION update_comment_count();
