-- Chinese, Japanese and Korean names are typed without a space, with either part first.
CREATE FUNCTION build_unspaced_names(full_name text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  parts text[] := regexp_match(full_name, '^([^\u0001-\u3000]+)[ \u3000]+([^\u0001-\u3000]+)$');
BEGIN
  RETURN parts[1] || parts[2] || ' ' || parts[2] || parts[1];
END $$;

CREATE FUNCTION build_other_address_text(other_emails text[], other_phones text[]) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  phone text;
  texts text[] := other_emails;
BEGIN
  FOREACH phone IN ARRAY other_phones LOOP
    texts := texts || regexp_replace(phone, '\D', '', 'g');
  END LOOP;
  RETURN nullif(array_to_string(texts, ' '), '');
END $$;

ALTER TABLE leads
  ADD non_duplicate_ids uuid[] NOT NULL DEFAULT '{}',
  DROP search_text,
  ADD search_text text GENERATED ALWAYS AS (
    build_search_text(
      phone, first_name, last_name, company, email, job_title, address,
      build_unspaced_names(first_name || ' ' || last_name),
      build_other_address_text(other_emails, other_phones),
      extract_custom_text(custom_fields)
    )
  ) STORED;
ALTER TABLE leads ALTER search_text SET STATISTICS 1000;
CREATE INDEX ON leads USING gin (workspace_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 1024);

ALTER TABLE contacts
  ADD non_duplicate_ids uuid[] NOT NULL DEFAULT '{}',
  DROP search_text,
  ADD search_text text GENERATED ALWAYS AS (
    build_search_text(
      phone, name, company, email, job_title, address,
      build_unspaced_names(name),
      build_other_address_text(other_emails, other_phones),
      extract_custom_text(custom_fields)
    )
  ) STORED;
CREATE INDEX ON contacts USING gin (workspace_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 1024);

-- These find likely duplicates.
CREATE INDEX leads_by_search_name ON leads (
  workspace_id, normalize_search_text(btrim(first_name || ' ' || last_name))
);
CREATE INDEX contacts_by_search_name ON contacts (workspace_id, normalize_search_text(name));

-- A merge finds the records that name the duplicate.
CREATE INDEX ON leads USING gin (non_duplicate_ids);
CREATE INDEX ON contacts USING gin (non_duplicate_ids);

ANALYZE leads, contacts;
