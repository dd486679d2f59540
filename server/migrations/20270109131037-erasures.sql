CREATE EXTENSION IF NOT EXISTS pgcrypto;

CREATE TABLE erasures (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  actor_id uuid,
  -- Who is being erased, and how far the job has come. All three are null once it has finished.
  encrypted_person text,
  table_name text,
  last_key jsonb,
  created_at timestamptz(3) NOT NULL,
  completed_at timestamptz(3),
  PRIMARY KEY (workspace_id, id)
);

-- The server passes the key, so a copy of the database cannot be searched for an address.
CREATE FUNCTION hash_address(workspace_id uuid, email text, key text) RETURNS bytea
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN hmac(workspace_id::text || lower(email), key, 'sha256');

CREATE TABLE erased_addresses (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  email_hash bytea NOT NULL,
  is_opted_out boolean NOT NULL,
  PRIMARY KEY (workspace_id, email_hash)
);

ALTER TABLE leads ADD erased_at timestamptz(3);
ALTER TABLE contacts ADD erased_at timestamptz(3);
ALTER TABLE opportunities ADD erased_at timestamptz(3);
ALTER TABLE tickets ADD erased_at timestamptz(3);
ALTER TABLE integration_links ADD is_erased boolean NOT NULL DEFAULT false;
