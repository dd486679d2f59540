-- The values of text and choice fields. A date is also a JSON string, and is left out.
CREATE FUNCTION extract_custom_text(custom_fields jsonb) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  IF custom_fields = '{}' THEN
    RETURN NULL;
  END IF;

  RETURN (
    SELECT string_agg(value #>> '{}', ' ') FROM jsonb_each(custom_fields)
    WHERE jsonb_typeof(value) = 'string' AND value #>> '{}' !~ '^[0-9]{4}-[0-9]{2}-[0-9]{2}$'
  );
END $$;

ALTER TABLE companies
  DROP search_text,
  ADD search_text text GENERATED ALWAYS AS (
    build_search_text(phone, name, domain, extract_custom_text(custom_fields))
  ) STORED;
CREATE INDEX ON companies USING gin (workspace_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 1024);

ALTER TABLE opportunities
  DROP search_text,
  ADD search_text text GENERATED ALWAYS AS (
    build_search_text(NULL, title, extract_custom_text(custom_fields))
  ) STORED;
CREATE INDEX ON opportunities USING gin (workspace_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 1024);

ALTER TABLE tickets
  DROP search_text,
  ADD search_text text GENERATED ALWAYS AS (
    build_search_text(NULL, '#' || number::text, subject, extract_custom_text(custom_fields))
  ) STORED;
CREATE INDEX ON tickets USING gin (workspace_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 1024);

ANALYZE companies (search_text), opportunities (search_text), tickets (search_text);
