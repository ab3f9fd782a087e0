CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text,
  phone text,
  handle text,
  handle_key text,
  language text NOT NULL DEFAULT 'en',
  role text NOT NULL DEFAULT 'listener' CHECK (role IN ('listener', 'operator')),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended', 'deleted')),
  suspension_reason text,
  status_changed_at timestamptz NOT NULL DEFAULT now(),
  -- Rises whenever what this user may see changes.
  view integer NOT NULL DEFAULT 0,
  guidelines_accepted_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
-- Someone who has just left can start afresh while their old account is still being erased.
CREATE UNIQUE INDEX users_one_email ON users (email) WHERE status <> 'deleted';
CREATE UNIQUE INDEX users_one_phone ON users (phone) WHERE status <> 'deleted';
-- Partial, so that changing a handle does not lock the row against foreign-key checks.
CREATE UNIQUE INDEX users_one_handle ON users (handle_key) WHERE handle_key IS NOT NULL;
CREATE INDEX users_deleted ON users (id) WHERE status = 'deleted';
CREATE INDEX users_suspended ON users (status_changed_at, id) WHERE status = 'suspended';
CREATE INDEX users_operators ON users (id) WHERE role = 'operator';

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (last_used_at);

CREATE TABLE sign_in_codes (
  challenge_hash bytea PRIMARY KEY,
  email text,
  phone text,
  language text,
  code_hash bytea NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  CHECK ((email IS NULL) <> (phone IS NULL))
);

-- A handle that was given up. With no user_id, nobody can take it back.
CREATE TABLE handle_holds (
  handle_hash bytea PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON handle_holds (user_id);

-- One row for each rolling window, so its row lock makes the limit hold across processes.
CREATE TABLE rate_limits (
  subject text COLLATE "C" NOT NULL,
  kind text NOT NULL,
  hits timestamptz[] NOT NULL,
  last_granted integer NOT NULL,
  PRIMARY KEY (subject, kind)
) WITH (fillfactor = 70);
