INSERT INTO batch_tasks (workspace_id, id, name, payload, actor)
SELECT workspace_id, id, 'custom-field-deletion', jsonb_build_object('id', id, 'entity', entity),
  '{"type": "system", "permissions": [], "cause": "maintenance", "causeId": null}'
FROM custom_field_deletions;

DROP TABLE custom_field_deletions;
