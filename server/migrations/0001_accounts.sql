CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  phone text UNIQUE,
  handle text,
  handle_key text UNIQUE,
  language text NOT NULL DEFAULT 'en',
  role text NOT NULL DEFAULT 'listener' CHECK (role IN ('listener', 'operator')),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended', 'deleted')),
  suspension_reason text,
  -- Rises whenever what this user may see changes.
  view integer NOT NULL DEFAULT 0,
  guidelines_accepted_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX users_deleted ON users (id) WHERE status = 'deleted';
CREATE INDEX users_suspended ON users (id) WHERE status = 'suspended';
CREATE INDEX users_operators ON users (id) WHERE role = 'operator';

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);
