-- A batch task deletes the runs after their workflow.
ALTER TABLE workflow_runs DROP CONSTRAINT workflow_runs_workspace_id_workflow_id_fkey;
