-- form_mail_state is null unless a public form caused the row.
ALTER TABLE workflow_runs
  ADD form_mail_state text CHECK (form_mail_state IN ('allowed', 'limited'));

ALTER TABLE sequence_enrollments
  ADD form_mail_state text CHECK (form_mail_state IN ('allowed', 'limited')),
  ADD awaits_confirmation boolean NOT NULL DEFAULT false;
