-- pg_dump of invented data as version 1.0 stores it. Never edit: add a migration.
CREATE TABLE kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE level_changes (
    id integer NOT NULL,
    region_id text NOT NULL,
    pathogen text NOT NULL,
    date date NOT NULL,
    from_level text NOT NULL,
    to_level text NOT NULL,
    confirmed_at timestamp with time zone NOT NULL
);
ALTER TABLE level_changes ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME level_changes_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE observations (
    source_id text NOT NULL COLLATE pg_catalog."C",
    region_id text NOT NULL COLLATE pg_catalog."C",
    metric text NOT NULL COLLATE pg_catalog."C",
    period_end date NOT NULL,
    value double precision NOT NULL,
    test_count double precision,
    stored_at timestamp with time zone NOT NULL,
    first_value double precision NOT NULL,
    published_on date NOT NULL,
    is_withdrawn boolean DEFAULT false NOT NULL
);
CREATE TABLE outbreak_reports (
    id text NOT NULL,
    source_id text NOT NULL,
    source_name text NOT NULL,
    source_url text NOT NULL,
    title text NOT NULL,
    summary text NOT NULL,
    language text NOT NULL,
    is_headline_only boolean NOT NULL,
    country text,
    area text,
    pathogens text[] NOT NULL,
    is_bird_flu boolean NOT NULL,
    published_at timestamp with time zone NOT NULL,
    revision integer DEFAULT 1 NOT NULL,
    CONSTRAINT outbreak_reports_source_url_check CHECK ((source_url ~~ 'https://%'::text))
);
CREATE TABLE snapshot_histories (
    region_id text NOT NULL,
    pathogen text NOT NULL,
    weeks json NOT NULL,
    inputs json NOT NULL,
    announced_level text NOT NULL,
    built_at timestamp with time zone NOT NULL
);
CREATE TABLE source_states (
    source_id text NOT NULL,
    state text NOT NULL,
    reason text,
    last_attempt_at timestamp with time zone NOT NULL,
    next_attempt_at timestamp with time zone NOT NULL,
    last_success_at timestamp with time zone,
    last_change_at timestamp with time zone,
    dropped_row_count integer NOT NULL,
    validators jsonb NOT NULL,
    stored_release jsonb,
    held_release jsonb,
    CONSTRAINT source_states_state_check CHECK ((state = ANY (ARRAY['ok'::text, 'held'::text, 'failing'::text])))
);
CREATE TABLE superseded_observations (
    source_id text NOT NULL COLLATE pg_catalog."C",
    region_id text NOT NULL COLLATE pg_catalog."C",
    metric text NOT NULL COLLATE pg_catalog."C",
    period_end date NOT NULL,
    value double precision NOT NULL,
    test_count double precision,
    stored_at timestamp with time zone NOT NULL,
    superseded_at timestamp with time zone NOT NULL
);
INSERT INTO kysely_migration VALUES ('001-observations', '2027-01-08T21:04:42.395Z');
INSERT INTO kysely_migration VALUES ('002-feed', '2027-01-08T21:04:42.409Z');
INSERT INTO kysely_migration VALUES ('003-outbreaks', '2027-01-08T21:04:42.419Z');
INSERT INTO kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO level_changes OVERRIDING SYSTEM VALUE VALUES (1, 'DE', 'flu', '2026-02-01', 'moderate', 'high', '2026-02-05 12:00:00+00');
INSERT INTO observations VALUES ('official', 'DE', 'flu', '2026-01-11', 12, NULL, '2026-01-29 12:00:00+00', 12, '2026-01-15', false);
INSERT INTO observations VALUES ('official', 'DE', 'flu', '2026-01-18', 25, NULL, '2026-01-29 12:00:00+00', 25, '2026-01-22', false);
INSERT INTO observations VALUES ('official', 'DE', 'flu', '2026-01-25', 41, NULL, '2026-01-29 12:00:00+00', 41, '2026-01-29', false);
INSERT INTO observations VALUES ('official', 'DE', 'flu', '2026-02-01', 62, NULL, '2026-02-06 12:00:00+00', 58, '2026-02-05', false);
INSERT INTO outbreak_reports VALUES ('61a32d773198e7168825', 'news', 'Test news', 'https://example.org/flu', 'Flu closes schools in Germany', 'An invented report.', 'en', false, 'DE', NULL, '{flu}', false, '2026-01-28 12:00:00+00', 1);
INSERT INTO snapshot_histories VALUES ('DE', 'flu', '[["2026-01-11",[7.1,null,null],["2026-01-15",null,null],7,null,false,7,"low",0,[0,null,null]],["2026-01-18",[20.2,null,null],["2026-01-22",null,null],20,null,false,20,"low",0,[0,null,null]],["2026-01-25",[36.4,null,null],["2026-01-29",null,null],36,"up",false,36,"moderate",0,[0,null,null]],["2026-02-01",[53.8,null,null],["2026-02-05",null,null],54,"up",false,54,"high",0,[0,null,null]]]', '{"official":{"sourceId":"official","value":62,"unit":"casesPer100k","periodEnd":"2026-02-01","publishedOn":"2026-02-05","area":["DE"],"revisedFrom":58,"usualLow":5,"usualHigh":60}}', 'high', '2026-02-06 12:00:00+00');
INSERT INTO source_states VALUES ('official', 'ok', NULL, '2026-02-06 12:00:00+00', '2026-02-06 12:50:00+00', '2026-02-06 12:00:00+00', '2026-02-06 12:00:00+00', 0, '{"https://example.org/official": {"etag": "\"a4eca58cf0e241403e7bffe0bc9a4e7ffa6b5b14\""}}', '{"digest": "97ba7f7b63f4c87bd09b6287dac1f6a571a757fef2bb2ac3174ffbc968a68e5e", "firstSeenOn": "2026-02-06", "seriesCount": 1, "newestPeriodEnd": "2026-02-01", "observationCount": 4}', NULL);
INSERT INTO source_states VALUES ('wastewater', 'held', 'Missing column "value" in header "region,week,rate" (delimiter ",")', '2026-02-06 12:00:00+00', '2026-02-06 12:50:00+00', NULL, NULL, 0, '{}', NULL, NULL);
INSERT INTO source_states VALUES ('news', 'ok', NULL, '2026-02-06 12:00:00+00', '2026-02-06 12:50:00+00', '2026-02-06 12:00:00+00', '2026-01-29 12:00:00+00', 0, '{}', NULL, NULL);
INSERT INTO superseded_observations VALUES ('official', 'DE', 'flu', '2026-02-01', 58, NULL, '2026-02-05 12:00:00+00', '2026-02-06 12:00:00+00');
SELECT pg_catalog.setval('level_changes_id_seq', 1, true);
ALTER TABLE ONLY kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY level_changes
    ADD CONSTRAINT level_changes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY observations
    ADD CONSTRAINT observations_pkey PRIMARY KEY (source_id, region_id, metric, period_end);
ALTER TABLE ONLY outbreak_reports
    ADD CONSTRAINT outbreak_reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY snapshot_histories
    ADD CONSTRAINT snapshot_histories_pkey PRIMARY KEY (region_id, pathogen);
ALTER TABLE ONLY source_states
    ADD CONSTRAINT source_states_pkey PRIMARY KEY (source_id);
CREATE INDEX outbreak_reports_published_at ON outbreak_reports USING btree (published_at);
