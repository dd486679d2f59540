ALTER TABLE sending_domains ADD is_refused_by_relay boolean NOT NULL DEFAULT false;
