ALTER TABLE imports
  DROP text_readings,
  ADD format text NOT NULL DEFAULT 'csv',
  ADD sheet_names jsonb NOT NULL DEFAULT '[]',
  ADD has_header boolean NOT NULL DEFAULT true,
  ADD encoding_samples jsonb NOT NULL DEFAULT '[]',
  ADD value_mappings jsonb NOT NULL DEFAULT '[]',
  ADD duplicate_action text NOT NULL DEFAULT 'skip'
    CHECK (duplicate_action IN ('fill_blanks', 'update', 'skip')),
  ADD updated_count integer NOT NULL DEFAULT 0;

-- The imports that exist keep skipping their duplicates.
ALTER TABLE imports ALTER duplicate_action SET DEFAULT 'fill_blanks';

-- { before, after }: the fields that a duplicate row changed in its record.
ALTER TABLE import_rows ADD changes jsonb;
CREATE INDEX ON import_rows (record_id, import_id);

-- The import that created the record. It has no foreign key, because old imports are deleted.
ALTER TABLE contacts ADD import_id uuid;
ALTER TABLE companies ADD import_id uuid;
ALTER TABLE opportunities ADD import_id uuid;
CREATE INDEX ON contacts (workspace_id, import_id) WHERE import_id IS NOT NULL;
CREATE INDEX ON companies (workspace_id, import_id) WHERE import_id IS NOT NULL;
CREATE INDEX ON opportunities (workspace_id, import_id) WHERE import_id IS NOT NULL;

-- The key includes the workspace, so that a lookup by it fits no other index of the table.
CREATE FUNCTION build_match_key(workspace_id uuid, texts text[]) RETURNS uuid
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN md5(workspace_id::text || lower(array_to_string(texts, E'\n', '')))::uuid;

-- One for each importer's matchKey.
CREATE INDEX ON leads (build_match_key(workspace_id, ARRAY[first_name, last_name, phone, company]))
  WHERE email IS NULL;
CREATE INDEX ON contacts (build_match_key(workspace_id, ARRAY[name, phone, company]))
  WHERE email IS NULL;
CREATE INDEX ON opportunities (
  build_match_key(workspace_id, ARRAY[contact_id::text, title, amount::text])
);
CREATE INDEX ON activities (build_match_key(workspace_id, ARRAY[parent_id::text, body]))
  WHERE event IS NULL;
