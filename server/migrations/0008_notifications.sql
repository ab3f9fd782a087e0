-- A row holds ids only. Names, texts and counts are looked up for each reader, so a block or a
-- removal reaches old notifications too. There are no foreign keys, since telling a show's
-- followers would then lock its episode and every one of their accounts.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  type text NOT NULL,
  program_id uuid,
  episode_id uuid,
  post_id uuid,
  meetup_id uuid,
  request_id uuid,
  report_id uuid,
  -- What is grouped into one notification.
  subject_id uuid GENERATED ALWAYS AS
    (coalesce(report_id, request_id, meetup_id, post_id, episode_id, program_id)) STORED,
  -- Where in its episode a group of new posts begins.
  first_seq integer,
  -- Copied, so that a cancellation can name a meetup that has since been erased.
  meetup_starts_at timestamptz,
  meetup_time_zone text,
  -- Shared by rows that were written together, and so are sent together.
  delivery_id uuid,
  -- A group that grew again soon after its last alert updates the list without another.
  quiet boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  read_at timestamptz,
  UNIQUE (subject_id, type, user_id)
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (delivery_id);
CREATE INDEX ON notifications (created_at);

-- The kinds that each listener has switched off.
CREATE TABLE silenced_notifications (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  PRIMARY KEY (user_id, kind)
);

-- How far each episode's change feed has been turned into notifications.
CREATE TABLE episode_digests (
  episode_id uuid PRIMARY KEY,
  authors_version integer NOT NULL,
  authors_told_at timestamptz,
  followers_version integer NOT NULL,
  followers_told_at timestamptz,
  -- Set while a job is waiting, so that further writes need not queue one.
  queued boolean NOT NULL DEFAULT true
);

CREATE TABLE devices (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  push_token text NOT NULL UNIQUE,
  platform text NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON devices (user_id);
