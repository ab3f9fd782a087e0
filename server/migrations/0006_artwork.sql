-- Images live here, not on a disk, so that every process and every backup has them.
CREATE TABLE artwork (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name_normalized text NOT NULL UNIQUE,
  jpeg bytea NOT NULL
);
