CREATE TABLE members (
  user_id uuid REFERENCES users ON DELETE SET NULL,
  display_name text NOT NULL,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('admin', 'manager', 'rep', 'agent', 'marketer')),
  active boolean NOT NULL DEFAULT true,
  last_assigned_at timestamptz
);
CALL enable_sync('members', 'members');
CREATE UNIQUE INDEX ON members (user_id, workspace_id);

CREATE TABLE invitations (
  email text NOT NULL,
  role text NOT NULL,
  invited_by_name text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CALL enable_sync('invitations', 'invitations');
CREATE UNIQUE INDEX ON invitations (email, workspace_id);

-- A row exists from the request until its job has moved every record.
CREATE TABLE reassignments (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  target_member_id uuid,
  by_member_id uuid NOT NULL,
  entities text[] NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members,
  FOREIGN KEY (workspace_id, target_member_id) REFERENCES members,
  FOREIGN KEY (workspace_id, by_member_id) REFERENCES members
);

CREATE TABLE notifications (
  member_id uuid NOT NULL,
  kind text NOT NULL,
  title text NOT NULL,
  parent_type text,
  parent_id uuid,
  read boolean NOT NULL DEFAULT false
);
CALL enable_sync('notifications', 'notifications');
ALTER TABLE notifications ADD FOREIGN KEY (workspace_id, member_id) REFERENCES members;
CREATE INDEX ON notifications (workspace_id, member_id, updated_at, id);
CREATE INDEX ON notifications (workspace_id, parent_id);
