-- Up Migration

-- The phone makes the ids of lessons and picks, so both are keyed by club and id.
CREATE TABLE lessons (
    club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    creation_order bigint GENERATED ALWAYS AS IDENTITY,
    title text NOT NULL,
    topic text NOT NULL,
    body text NOT NULL,
    quiz jsonb NOT NULL,
    published boolean NOT NULL,
    -- Incremented by every save.
    revision integer NOT NULL DEFAULT 1,
    PRIMARY KEY (club_id, id)
);

-- The quiz of every published revision, so that a late attempt is marked against the one it saw.
CREATE TABLE published_quizzes (
    club_id uuid NOT NULL,
    lesson_id uuid NOT NULL,
    revision integer NOT NULL,
    lesson_title text NOT NULL,
    quiz jsonb NOT NULL,
    PRIMARY KEY (club_id, lesson_id, revision),
    FOREIGN KEY (club_id, lesson_id) REFERENCES lessons ON DELETE CASCADE
);

-- A member's best score and first completion. The row belongs to the member and outlives the
-- lesson and its club, so lesson_id has no foreign key and the title and total are copies.
CREATE TABLE lesson_progress (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    lesson_id uuid NOT NULL,
    lesson_title text NOT NULL,
    score integer NOT NULL,
    total integer NOT NULL,
    completed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, lesson_id),
    CHECK (score BETWEEN 0 AND total)
);

CREATE TABLE picks (
    club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    creation_order bigint GENERATED ALWAYS AS IDENTITY,
    title text NOT NULL,
    summary text NOT NULL,
    paper_url text NOT NULL CHECK (paper_url LIKE 'https://%'),
    published boolean NOT NULL,
    revision integer NOT NULL DEFAULT 1,
    PRIMARY KEY (club_id, id)
);
