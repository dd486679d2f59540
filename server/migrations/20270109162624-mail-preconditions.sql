ALTER TABLE outgoing_mails ADD precondition jsonb;

UPDATE outgoing_mails SET precondition = '{"name": "sequence-step"}'
FROM activities
WHERE outgoing_mails.status = 'queued' AND activities.mail ? 'sequenceName'
  AND activities.workspace_id = outgoing_mails.workspace_id AND activities.id = activity_id;
