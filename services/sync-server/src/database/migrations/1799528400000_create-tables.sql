-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  username text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  recovery_code_hash bytea NOT NULL,
  -- A push updates these two columns while it holds the lock on this row.
  last_changed_at bigint NOT NULL DEFAULT 0,
  live_record_count integer NOT NULL DEFAULT 0
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE password_attempts (
  key_hash bytea PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  -- Milliseconds since the epoch, unique per user. An integer converts to and from a cursor without rounding.
  changed_at bigint NOT NULL,
  is_deleted boolean NOT NULL,
  -- The record's JSON. The type is text because jsonb rejects NUL and lone surrogates.
  body text NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- The predicate is always true. Only the pull query repeats it, so a lookup by id can only use the primary key, even
-- when stale statistics make this index look cheaper.
CREATE INDEX records_pull_index ON records (user_id, changed_at) WHERE changed_at > 0;
CREATE INDEX records_purge_index ON records (changed_at) WHERE is_deleted;

-- Tombstones that are no longer pulled. A row of `records` with the same id is newer and takes precedence.
CREATE TABLE purged_records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  body text NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- Down Migration

DROP TABLE purged_records, records, password_attempts, sessions, users;
