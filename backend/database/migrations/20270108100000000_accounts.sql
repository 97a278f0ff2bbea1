-- Up Migration

CREATE TABLE clubs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    invite_code text NOT NULL UNIQUE,
    created_by uuid,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    password_hash text,
    display_name text NOT NULL,
    club_id uuid REFERENCES clubs,
    role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'admin')),
    joined_club_at timestamptz,
    disclaimer_accepted boolean NOT NULL DEFAULT false,
    birth_year integer,
    -- The year in which the member said that they had had their birthday.
    birthday_confirmed_year integer,
    height_cm double precision,
    weight_kg double precision,
    sex text CHECK (sex IN ('male', 'female')),
    activity integer CHECK (activity BETWEEN 1 AND 5),
    goal text CHECK (goal IN ('maintain', 'gain', 'lose')),
    targets json,
    -- The member's choice. It applies only from the age of 18.
    show_calories boolean NOT NULL DEFAULT true,
    leaderboard_opt_out boolean NOT NULL DEFAULT false,
    -- The revision of the member's latest change to a record.
    last_revision bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX users_club_id ON users (club_id, joined_club_at);

ALTER TABLE clubs ADD FOREIGN KEY (created_by) REFERENCES users ON DELETE SET NULL;
CREATE INDEX clubs_created_by ON clubs (created_by);

CREATE TABLE tokens (
    token_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX tokens_user_id ON tokens (user_id);

-- One row per email sent. Every link works, but only the newest row's six-digit code does.
CREATE TABLE sign_in_codes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email_hash text NOT NULL,
    short_code_hash text NOT NULL,
    link_code_hash text NOT NULL,
    wrong_attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_email_hash ON sign_in_codes (email_hash, id);

-- The layout that rate-limiter-flexible expects. A key is '<limit name>:<SHA-256 of the subject>'.
CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
);
