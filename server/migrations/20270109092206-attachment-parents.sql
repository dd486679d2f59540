-- parent_entity is the name of any entity, so parent_id has no foreign key: the record store deletes
-- a record's attachments. Both are null for an upload that no record has taken.
ALTER TABLE attachments
  ADD parent_entity text,
  ADD parent_id uuid,
  ADD CHECK ((parent_entity IS NULL) = (parent_id IS NULL));

UPDATE attachments SET parent_entity = 'ticket-messages', parent_id = ticket_message_id
WHERE ticket_message_id IS NOT NULL;

UPDATE attachments SET parent_entity = 'activities', parent_id = activity_id
WHERE activity_id IS NOT NULL;

ALTER TABLE attachments DROP ticket_message_id, DROP activity_id;

CREATE INDEX ON attachments (workspace_id, parent_id);
CREATE INDEX ON attachments (created_at) WHERE parent_id IS NULL;
