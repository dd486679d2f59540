CREATE TABLE landing_pages (
  title text NOT NULL,
  slug text NOT NULL,
  content text NOT NULL DEFAULT '',
  fields text[] NOT NULL DEFAULT '{firstName,lastName,email,company}',
  thank_you_text text NOT NULL DEFAULT '',
  published boolean NOT NULL DEFAULT false,
  views integer NOT NULL DEFAULT 0,
  submissions integer NOT NULL DEFAULT 0
);
CALL enable_sync('landing_pages', 'landing-pages');
-- A page and its capture source have the same id.
ALTER TABLE landing_pages ADD FOREIGN KEY (workspace_id, id) REFERENCES capture_sources
  ON DELETE CASCADE;
CREATE UNIQUE INDEX ON landing_pages (workspace_id, slug);

-- Rows outlive their form and their workspace, so that posts to an old address never reach
-- another workspace that takes the slug later.
CREATE TABLE used_form_slugs (
  slug text NOT NULL,
  used_by_workspace_id uuid NOT NULL,
  PRIMARY KEY (slug, used_by_workspace_id)
);
