-- PL/pgSQL keeps its plans for the session. These functions cannot be inlined, so as SQL functions
-- they would be planned for each statement, and a nested one for each row. Names are qualified
-- because a restore runs with an empty search_path.

CREATE OR REPLACE FUNCTION normalize_search_text(input_text text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  RETURN lower(public.unaccent('public.unaccent'::regdictionary, input_text));
END $$;

CREATE OR REPLACE FUNCTION build_search_text(phone text, VARIADIC texts text[]) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  RETURN public.normalize_search_text(
    array_to_string(texts || regexp_replace(phone, '\D', '', 'g'), ' ')
  );
END $$;

CREATE OR REPLACE FUNCTION lower_tags(tags text[]) RETURNS jsonb
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  tag text;
  lower_case_tags text[] := '{}';
BEGIN
  FOREACH tag IN ARRAY tags LOOP
    lower_case_tags := lower_case_tags || lower(tag);
  END LOOP;
  RETURN to_jsonb(lower_case_tags);
END $$;
