ALTER TABLE integrations ADD COLUMN reconnect_notified boolean NOT NULL DEFAULT false;
