CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  target_type text NOT NULL CHECK (target_type IN ('post', 'program', 'meetup', 'user')),
  target_id uuid NOT NULL,
  -- Who answers for the target: its author, creator or host, or the reported user.
  author_id uuid REFERENCES users ON DELETE SET NULL,
  -- The target's words when it was reported, so that editing or deleting them hides nothing.
  content jsonb,
  reason text NOT NULL,
  note text,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
  alerted_at timestamptz,
  reviewer_id uuid REFERENCES users ON DELETE SET NULL,
  reviewed_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON reports (reporter_id, target_type, target_id);
CREATE UNIQUE INDEX reports_one_open ON reports (target_type, target_id, reporter_id)
  WHERE status = 'open';
CREATE INDEX reports_queue ON reports (target_id, created_at, id) WHERE status = 'open';
CREATE INDEX ON reports (target_id, target_type, reporter_id);
-- The reports that are reviewed together, in the order in which an operator reads them.
CREATE INDEX reports_of_case ON reports
  (target_id, coalesce(reviewed_at, 'infinity'), (note IS NULL), (reason <> 'danger'), created_at)
  INCLUDE (reason, reviewed_at);
CREATE INDEX ON reports (author_id, status);
CREATE INDEX ON reports (reviewer_id);

-- Holds no copy of anyone's words: the log names its targets as they are when it is read.
CREATE TABLE moderation_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  operator_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  -- The posts that a removal took down, which are the ones that restoring it brings back.
  post_ids uuid[],
  reason text,
  restored_at timestamptz,
  -- Not now(): the actions of one review keep their order.
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON moderation_actions (created_at, id);
CREATE INDEX ON moderation_actions (author_id, created_at);
CREATE INDEX ON moderation_actions (operator_id);

-- Everything that is hidden from one viewer in particular. The condition stands outside the union,
-- because a join can't use the indexes of a branch that has one of its own.
CREATE VIEW hidden_targets AS
  SELECT viewer_id, target_type, target_id FROM (
    SELECT blocker_id, 'user'::text, blocked_id, NULL::text FROM blocks
    UNION ALL
    SELECT blocked_id, 'user'::text, blocker_id, NULL::text FROM blocks
    UNION ALL
    SELECT reporter_id, target_type, target_id, status FROM reports
  ) reasons (viewer_id, target_type, target_id, status)
  WHERE NOT (target_type = 'program' AND status = 'dismissed');
