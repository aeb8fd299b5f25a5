-- Applied after storedFormat.sql: migration 004, and histories confirmed on scale 2.
INSERT INTO kysely_migration VALUES ('004-scale-version', '2027-01-08T21:04:42.429Z');
ALTER TABLE snapshot_histories ADD COLUMN scale_version integer DEFAULT 1 NOT NULL;
UPDATE snapshot_histories SET scale_version = 2;
