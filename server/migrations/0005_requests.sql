CREATE TABLE program_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  name_normalized text NOT NULL,
  vote_count integer NOT NULL DEFAULT 0,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'approved', 'rejected')),
  program_id uuid REFERENCES programs,
  reason text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX program_requests_one_open ON program_requests (name_normalized)
  WHERE status = 'open';
CREATE INDEX program_requests_queue ON program_requests ((-vote_count), created_at, id)
  WHERE status = 'open';

CREATE TABLE request_votes (
  request_id uuid NOT NULL REFERENCES program_requests,
  user_id uuid NOT NULL REFERENCES users,
  note text,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (request_id, user_id)
);
CREATE INDEX ON request_votes (user_id, created_at, request_id);
CREATE INDEX request_votes_notes ON request_votes (request_id, created_at, user_id)
  WHERE note IS NOT NULL;
