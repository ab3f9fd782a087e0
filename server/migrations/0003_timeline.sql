CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  episode_id uuid NOT NULL REFERENCES episodes,
  program_id uuid NOT NULL,
  author_id uuid REFERENCES users,
  client_id uuid,
  seq integer NOT NULL,
  version integer NOT NULL,
  text text NOT NULL,
  reply_to_id uuid REFERENCES posts,
  moment integer,
  -- An operator removes, which can be undone. An author deletes, which blanks the text.
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'removed', 'deleted')),
  reaction_counts jsonb NOT NULL DEFAULT '{"laugh": 0, "heart": 0, "wow": 0, "cry": 0, "clap": 0}',
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (episode_id, seq),
  UNIQUE (author_id, client_id)
);
CREATE INDEX ON posts (episode_id, version);

CREATE TABLE reactions (
  post_id uuid NOT NULL REFERENCES posts,
  user_id uuid NOT NULL REFERENCES users,
  emoji_key text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (post_id, user_id, emoji_key)
);
CREATE INDEX ON reactions (user_id);

CREATE TABLE polls (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  post_id uuid NOT NULL UNIQUE REFERENCES posts,
  options text[] NOT NULL,
  counts integer[] NOT NULL,
  closes_at timestamptz,
  closed boolean NOT NULL DEFAULT false
);

CREATE TABLE votes (
  poll_id uuid NOT NULL REFERENCES polls ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  option_index smallint NOT NULL,
  PRIMARY KEY (poll_id, user_id)
);
CREATE INDEX ON votes (user_id);
