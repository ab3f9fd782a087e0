CREATE TABLE programs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  -- Both keys are made in JavaScript, so the database's locale plays no part.
  name_normalized text NOT NULL,
  name_loose text COLLATE "C" NOT NULL,
  genre text NOT NULL,
  day_note text NOT NULL DEFAULT '',
  day_note_by uuid REFERENCES users ON DELETE SET NULL,
  time_zone text NOT NULL DEFAULT 'UTC',
  slot jsonb,
  -- When the slot's first broadcast with no episode yet starts. Null means "from now on".
  slot_next_at timestamptz,
  -- When it last lost a follower or had its slot saved: the wait before resting starts here.
  wanted_at timestamptz NOT NULL DEFAULT now(),
  artwork_url text,
  creator_id uuid REFERENCES users ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'removed')),
  follower_count integer NOT NULL DEFAULT 0,
  score7d double precision NOT NULL DEFAULT 0,
  last_post_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX programs_one_name ON programs (name_normalized) WHERE status = 'visible';
CREATE INDEX programs_by_loose_name ON programs (name_loose) WHERE status = 'visible';
CREATE INDEX programs_popular ON programs (score7d, follower_count, id) WHERE status = 'visible';
CREATE INDEX programs_recent ON programs (last_post_at, id) WHERE status = 'visible';
CREATE INDEX programs_new ON programs (created_at, id) WHERE status = 'visible';
CREATE INDEX programs_slots ON programs (slot_next_at) WHERE slot IS NOT NULL;
CREATE INDEX ON programs (creator_id);
CREATE INDEX ON programs (day_note_by);

-- Every ending of every loose key, in order, so that "anywhere in the name" is one range of an
-- index, from a single character up.
CREATE TABLE name_suffixes (
  suffix text COLLATE "C" NOT NULL,
  program_id uuid NOT NULL,
  PRIMARY KEY (suffix, program_id)
);

CREATE FUNCTION suffix_at(key text, start integer) RETURNS text
  IMMUTABLE RETURN substr(key, start, 24);

CREATE FUNCTION suffixes_of(key text) RETURNS SETOF text LANGUAGE sql IMMUTABLE AS $$
  SELECT DISTINCT suffix_at(key, start) FROM generate_series(1, length(key)) start
$$;

CREATE FUNCTION index_program_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    DELETE FROM name_suffixes
    WHERE program_id = OLD.id AND suffix = ANY (ARRAY(SELECT suffixes_of(OLD.name_loose)));
  END IF;
  INSERT INTO name_suffixes SELECT suffix, NEW.id FROM suffixes_of(NEW.name_loose) suffix;
  RETURN NULL;
END $$;

CREATE TRIGGER index_name AFTER INSERT OR UPDATE OF name_loose OR DELETE ON programs
  FOR EACH ROW EXECUTE FUNCTION index_program_name();

CREATE TABLE follows (
  user_id uuid NOT NULL REFERENCES users,
  program_id uuid NOT NULL REFERENCES programs,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, program_id)
);
CREATE INDEX ON follows (program_id, user_id);
CREATE INDEX follows_newest ON follows (user_id, created_at, program_id);

CREATE TABLE episodes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  program_id uuid NOT NULL REFERENCES programs,
  air_date date NOT NULL,
  title text,
  start_time text,
  start_at timestamptz,
  duration_minutes integer NOT NULL DEFAULT 120,
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'removed')),
  -- The broadcast that a slot opened this for. It stays when the air date is corrected.
  slot_date date,
  -- Removed because the slot changed, not by an operator, so its date may be opened again.
  withdrawn boolean NOT NULL DEFAULT false,
  announced boolean NOT NULL DEFAULT false,
  -- The number of the latest change in this episode's feed.
  version integer NOT NULL DEFAULT 0,
  post_count integer NOT NULL DEFAULT 0,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX episodes_one_air_date ON episodes (program_id, air_date) WHERE status = 'visible';
CREATE INDEX episodes_by_program ON episodes (program_id, slot_date);
CREATE INDEX ON episodes (created_by);

-- By way of UTC, since an index may not depend on the session's time zone.
CREATE FUNCTION minutes_after(start timestamptz, minutes integer) RETURNS timestamptz
  IMMUTABLE RETURN timezone('UTC', timezone('UTC', start) + make_interval(mins => minutes));
CREATE INDEX episodes_on_air ON episodes (start_at, minutes_after(start_at, duration_minutes))
  WHERE status = 'visible';
