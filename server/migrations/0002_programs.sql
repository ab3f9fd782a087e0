CREATE TABLE programs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  name_normalized text NOT NULL,
  name_loose text NOT NULL,
  genre text NOT NULL,
  day_note text NOT NULL DEFAULT '',
  time_zone text NOT NULL DEFAULT 'UTC',
  slot jsonb,
  artwork_url text,
  creator_id uuid REFERENCES users ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'removed')),
  follower_count integer NOT NULL DEFAULT 0,
  score7d double precision NOT NULL DEFAULT 0,
  last_post_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX programs_one_name ON programs (name_normalized) WHERE status = 'visible';
CREATE INDEX ON programs (creator_id);

CREATE TABLE follows (
  user_id uuid NOT NULL REFERENCES users,
  program_id uuid NOT NULL REFERENCES programs,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, program_id)
);
CREATE INDEX ON follows (program_id, user_id);

CREATE TABLE episodes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  program_id uuid NOT NULL REFERENCES programs,
  air_date date NOT NULL,
  title text,
  start_time text,
  start_at timestamptz,
  duration_minutes integer NOT NULL DEFAULT 120,
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'removed')),
  -- The number of the latest change in this episode's feed.
  version integer NOT NULL DEFAULT 0,
  post_count integer NOT NULL DEFAULT 0,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX episodes_one_air_date ON episodes (program_id, air_date) WHERE status = 'visible';
CREATE INDEX ON episodes (created_by);
