ALTER TABLE sequence_enrollments ADD overrides_consent boolean NOT NULL DEFAULT false;
