-- A revoked key keeps its row, because history entries name it as their actor.
CREATE TABLE api_keys (
  name text NOT NULL,
  role text NOT NULL CHECK (role IN ('admin', 'manager', 'rep', 'agent', 'marketer')),
  owner_id uuid CHECK (owner_id IS NULL OR role = 'rep'),
  by_member_id uuid NOT NULL,
  token_hash text NOT NULL UNIQUE,
  token_suffix text NOT NULL,
  last_used_at timestamptz(3),
  revoked_at timestamptz(3)
);
CALL enable_sync('api_keys', 'api-keys');
ALTER TABLE api_keys
  ADD FOREIGN KEY (workspace_id, owner_id) REFERENCES members,
  ADD FOREIGN KEY (workspace_id, by_member_id) REFERENCES members;
