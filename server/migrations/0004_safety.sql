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
  reason text NOT NULL,
  note text,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
  reviewer_id uuid REFERENCES users ON DELETE SET NULL,
  reviewed_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON reports (reporter_id, target_type, target_id);

-- Everything that is hidden from one viewer in particular.
CREATE VIEW hidden_targets (viewer_id, target_type, target_id) AS
  SELECT blocker_id, 'user'::text, blocked_id FROM blocks
  UNION ALL
  SELECT blocked_id, 'user'::text, blocker_id FROM blocks
  UNION ALL
  SELECT reporter_id, target_type, target_id FROM reports
  WHERE NOT (target_type = 'program' AND status = 'dismissed');
