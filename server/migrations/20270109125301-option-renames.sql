-- It holds { "from", "to" } for each renamed option.
ALTER TABLE custom_fields ADD former_options jsonb NOT NULL DEFAULT '[]';
