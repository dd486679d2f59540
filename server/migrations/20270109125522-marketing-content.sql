-- An image that a record has shown is kept after that record, because sent mail still loads it.
CREATE TABLE images (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  file_name text NOT NULL UNIQUE,
  content bytea NOT NULL,
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (workspace_id, id)
);
ALTER TABLE images ALTER COLUMN content SET STORAGE EXTERNAL;
CREATE INDEX ON images (created_at) WHERE NOT is_used;

ALTER TABLE social_posts ADD COLUMN image_url text;

ALTER TABLE landing_pages
  ADD COLUMN share_description text NOT NULL DEFAULT '',
  ADD COLUMN share_image_url text;

ALTER TABLE campaign_recipients
  ADD COLUMN last_link text,
  ADD COLUMN last_link_at timestamptz(3),
  ADD COLUMN scanned_at timestamptz(3);
