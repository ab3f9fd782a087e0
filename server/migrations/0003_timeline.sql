CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  episode_id uuid NOT NULL REFERENCES episodes,
  program_id uuid NOT NULL,
  author_id uuid REFERENCES users,
  client_id uuid,
  -- Numbers in the episode's feed: the post's first, its latest, and the latest that changed
  -- each part, or 0.
  seq integer NOT NULL,
  version integer NOT NULL,
  body_version integer NOT NULL DEFAULT 0,
  reactions_version integer NOT NULL DEFAULT 0,
  poll_version integer NOT NULL DEFAULT 0,
  text text NOT NULL,
  reply_to_id uuid REFERENCES posts,
  moment integer,
  listened_later boolean NOT NULL DEFAULT false,
  -- How long after its moment the post arrived, so that a corrected start can move it.
  lag_seconds bigint NOT NULL DEFAULT 0,
  -- An operator removes, which can be undone. An author deletes, which blanks the text.
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'removed', 'deleted')),
  reaction_counts jsonb NOT NULL DEFAULT '{"laugh": 0, "heart": 0, "wow": 0, "cry": 0, "clap": 0}',
  reaction_total integer NOT NULL GENERATED ALWAYS AS (
    (reaction_counts -> 'laugh')::integer + (reaction_counts -> 'heart')::integer
    + (reaction_counts -> 'wow')::integer + (reaction_counts -> 'cry')::integer
    + (reaction_counts -> 'clap')::integer
  ) STORED,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (episode_id, seq),
  UNIQUE (author_id, episode_id, client_id)
);
CREATE INDEX posts_feed ON posts (episode_id, version);
CREATE INDEX posts_by_time ON posts (episode_id, created_at, seq) WHERE status = 'visible';
CREATE INDEX posts_by_moment ON posts (episode_id, moment, seq) WHERE moment IS NOT NULL;
CREATE INDEX posts_most_loved ON posts (episode_id, (moment / 300), reaction_total DESC, seq)
  WHERE status = 'visible' AND moment IS NOT NULL AND reaction_total > 0;
CREATE INDEX posts_by_author ON posts (author_id, created_at, id);
CREATE INDEX posts_replies ON posts (reply_to_id) WHERE reply_to_id IS NOT NULL;
CREATE INDEX ON posts USING brin (created_at);

CREATE TABLE reactions (
  post_id uuid NOT NULL REFERENCES posts,
  user_id uuid NOT NULL REFERENCES users,
  emoji_key text NOT NULL CHECK (emoji_key IN ('laugh', 'heart', 'wow', 'cry', 'clap')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (post_id, user_id, emoji_key)
);
CREATE INDEX ON reactions (user_id, post_id);
CREATE INDEX reactions_latest ON reactions (post_id, created_at);
CREATE INDEX ON reactions USING brin (created_at);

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
CREATE INDEX ON votes (user_id, poll_id);

-- Reactions to visible posts, by the five minutes in which they were given: the heatmap.
CREATE TABLE dial_buckets (
  episode_id uuid NOT NULL REFERENCES episodes,
  index integer NOT NULL,
  emoji_key text NOT NULL,
  count integer NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (episode_id, index, emoji_key)
);

-- The same reactions, by the five minutes of the show that their post is about: the highlights.
CREATE TABLE show_stretches (
  episode_id uuid NOT NULL REFERENCES episodes,
  index integer NOT NULL,
  count integer NOT NULL,
  PRIMARY KEY (episode_id, index)
);

-- Each server process rewrites its own rows every few seconds, so a crash may lose them.
CREATE UNLOGGED TABLE room_counts (
  episode_id uuid NOT NULL,
  process_id uuid NOT NULL,
  listeners integer NOT NULL,
  expires_at timestamptz NOT NULL DEFAULT now() + interval '10 seconds',
  PRIMARY KEY (episode_id, process_id)
);

CREATE VIEW episode_listeners (episode_id, listeners) AS
  SELECT episode_id, sum(listeners)::integer FROM room_counts
  WHERE expires_at > now() GROUP BY episode_id;
