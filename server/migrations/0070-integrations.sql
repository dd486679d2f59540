CREATE TABLE oauth_states (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  state_hash text NOT NULL UNIQUE,
  provider text NOT NULL,
  member_id uuid NOT NULL,
  encrypted_payload text NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members ON DELETE CASCADE
);

CREATE TABLE integrations (
  provider text NOT NULL,
  status text NOT NULL DEFAULT 'disconnected',
  auth_method text,
  account_id text,
  account_name text,
  encrypted_credentials text,
  first_sync_runs_workflows boolean NOT NULL DEFAULT false,
  write_back boolean NOT NULL DEFAULT false,
  write_back_since timestamptz(3),
  stage_mappings jsonb NOT NULL DEFAULT '[]',
  sync_state text NOT NULL DEFAULT 'idle',
  cursors jsonb NOT NULL DEFAULT '{}',
  progress jsonb,
  counts jsonb NOT NULL DEFAULT '{"leads": 0, "contacts": 0, "opportunities": 0, "skipped": 0}',
  last_sync_at timestamptz(3),
  next_sync_at timestamptz(3),
  last_error_code text,
  last_error text
);
CALL enable_sync('integrations', 'integrations');
CREATE UNIQUE INDEX ON integrations (workspace_id, provider);
CREATE INDEX ON integrations (next_sync_at) WHERE next_sync_at IS NOT NULL;

-- record_id has no foreign key: the link outlives a deleted record, which prevents its re-import.
-- external_id is null while the outcome of a create request is unknown. record_id is null for a
-- vendor record that exists only as part of another one.
CREATE TABLE integration_links (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  integration_id uuid NOT NULL,
  record_type text NOT NULL,
  record_id uuid,
  external_id text,
  pipeline_id text,
  is_imported boolean NOT NULL DEFAULT false,
  synced_values jsonb NOT NULL DEFAULT '{}',
  synced_version integer,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, integration_id, record_type, external_id),
  UNIQUE (workspace_id, record_id, integration_id),
  FOREIGN KEY (workspace_id, integration_id) REFERENCES integrations ON DELETE CASCADE
);

-- source_id is the vendor's id for an import, and the record's id for a write-back.
CREATE TABLE skipped_records (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  integration_id uuid NOT NULL,
  direction text NOT NULL,
  record_type text NOT NULL,
  source_id text NOT NULL,
  record_id uuid,
  record_version integer,
  name text NOT NULL,
  reason_code text NOT NULL,
  detail text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, integration_id, direction, record_type, source_id),
  FOREIGN KEY (workspace_id, integration_id) REFERENCES integrations ON DELETE CASCADE
);
CREATE INDEX ON skipped_records (workspace_id, integration_id, created_at, id);
CREATE INDEX ON skipped_records (workspace_id, record_id);
