ALTER TABLE integrations ADD checkpoint jsonb;
