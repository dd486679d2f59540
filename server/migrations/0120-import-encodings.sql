ALTER TABLE imports
  ADD COLUMN encoding text,
  ADD COLUMN text_readings jsonb NOT NULL DEFAULT '[]';

-- An upload stores its chunks while it reads the file, and the import's own row after them.
ALTER TABLE import_chunks
  ALTER CONSTRAINT import_chunks_workspace_id_import_id_fkey DEFERRABLE INITIALLY DEFERRED;
