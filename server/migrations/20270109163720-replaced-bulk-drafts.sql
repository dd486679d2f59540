ALTER TABLE bulk_jobs
  DROP CONSTRAINT bulk_jobs_state_check,
  ADD CHECK (state IN ('draft', 'replaced', 'running', 'completed', 'stopped'));
