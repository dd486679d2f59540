ALTER TABLE saved_views
  ADD entity text NOT NULL DEFAULT 'leads',
  ADD shared boolean NOT NULL DEFAULT false;

CREATE INDEX ON companies USING gin (lower_tags(tags));
CREATE INDEX ON opportunities USING gin (lower_tags(tags));

CREATE INDEX contacts_by_sort_name
  ON contacts (workspace_id, normalize_search_text(name) COLLATE "C", id);
CREATE INDEX companies_by_sort_name
  ON companies (workspace_id, normalize_search_text(name) COLLATE "C", id);

-- A draft is a selection. It gets its name and action when it starts.
CREATE TABLE bulk_jobs (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  entity text NOT NULL,
  filters jsonb NOT NULL,
  state text NOT NULL CHECK (state IN ('draft', 'running', 'completed', 'stopped')),
  name text,
  action jsonb,
  record_count integer NOT NULL DEFAULT 0,
  applied_count integer NOT NULL DEFAULT 0,
  skipped_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX ON bulk_jobs (workspace_id, member_id, created_at);
CREATE INDEX ON bulk_jobs (id) WHERE state = 'running';

-- A row is deleted once its record is changed; a skipped record keeps it, with error_code.
-- record_id follows no merge, because the member did not select the survivor.
CREATE TABLE bulk_job_records (
  workspace_id uuid NOT NULL,
  bulk_job_id uuid NOT NULL,
  record_id uuid NOT NULL,
  is_hand_picked boolean NOT NULL,
  error_code text,
  PRIMARY KEY (workspace_id, bulk_job_id, record_id),
  FOREIGN KEY (workspace_id, bulk_job_id) REFERENCES bulk_jobs ON DELETE CASCADE
);
CREATE INDEX pending_bulk_job_records ON bulk_job_records (workspace_id, bulk_job_id, record_id)
  WHERE error_code IS NULL;
