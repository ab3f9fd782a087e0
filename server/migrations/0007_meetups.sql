CREATE TABLE meetups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  program_id uuid NOT NULL REFERENCES programs,
  host_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  starts_at timestamptz(3) NOT NULL,
  time_zone text NOT NULL DEFAULT 'UTC',
  area text NOT NULL,
  venue_detail text,
  capacity integer NOT NULL,
  -- Attendances that are 'going', the host's among them.
  attendee_count integer NOT NULL DEFAULT 1 CHECK (attendee_count BETWEEN 0 AND capacity),
  status text NOT NULL DEFAULT 'planned' CHECK (status IN ('planned', 'cancelled', 'done')),
  -- Hidden from everyone by an operator.
  removed boolean NOT NULL DEFAULT false,
  reminded boolean NOT NULL DEFAULT false,
  move_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON meetups (program_id, starts_at, id);
CREATE INDEX ON meetups (host_id);
CREATE INDEX meetups_planned ON meetups (starts_at) WHERE status = 'planned';

-- A row outlasts leaving, so that the host can report anyone who has seen the venue.
CREATE TABLE attendances (
  meetup_id uuid NOT NULL REFERENCES meetups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'going' CHECK (status IN ('going', 'left', 'removed')),
  joined_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (meetup_id, user_id)
);
CREATE INDEX ON attendances (user_id);
