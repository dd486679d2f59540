-- The addresses of a started campaign that have no row in campaign_recipients yet. The three arrays
-- have one element for each address, and start_index is the first one's index in the audience.
CREATE TABLE audience_batches (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  campaign_id uuid NOT NULL,
  start_index integer NOT NULL,
  emails text[] NOT NULL,
  lead_matches boolean[] NOT NULL,
  contact_matches boolean[] NOT NULL,
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, campaign_id, start_index),
  FOREIGN KEY (workspace_id, campaign_id) REFERENCES campaigns ON DELETE CASCADE
);
