-- A database as release 1 wrote it (pg_dump --inserts, without the session's settings). Never edit it.
CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.codes (
    email text NOT NULL,
    hash text NOT NULL,
    tries integer NOT NULL,
    used boolean NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.counters (
    key text NOT NULL,
    count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.tokens (
    hash text NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'ee79d3bbd70cf2869697675f23677b3229a51cd9e9fe9a03a7645f6e2a7c6c9e', 1799214491609);
INSERT INTO public.codes VALUES ('owner@example.com', 'ySS2uWbHmwTfr-teI2Mgf1-c1cR3EyYbvR0_ZNyvp9M', 1, true, '2027-01-06 09:52:06.012274+00');
INSERT INTO public.codes VALUES ('o''neill+dogs@example.org', 'NgZ8kKs1gRR0grLv0dZ2PbRSPN1sRQE06bQMPz5rrwQ', 1, true, '2027-01-06 09:52:06.064908+00');
INSERT INTO public.codes VALUES ('third.owner@mail.example.net', '_6qRaQL63vqvDrMefyp9dig9TKEj59X5YynJ0fNEds8', 1, true, '2027-01-06 09:52:06.110247+00');
INSERT INTO public.codes VALUES ('newcomer@example.com', '34q1vgJr8AF4q2aiH7HGlqG0xkFUbRciYjmI89WmAZY', 0, false, '2027-01-06 09:52:06.218703+00');
INSERT INTO public.counters VALUES ('l3xvUqmLs5BaMJSj3aoa34cQcAsb0YKXo_kz3kk0pY4', 2, '2027-01-06 10:42:05.907302+00');
INSERT INTO public.counters VALUES ('1SWs36cAei-EJRNtsslMlcGWjc4ZkQJlz4Y4lkpFyjY', 2, '2027-01-06 10:42:05.947267+00');
INSERT INTO public.counters VALUES ('yCj9GSHC7DrU3IvP8LxbqRD0f1oSc6uTvDDP1J6N8Rw', 1, '2027-01-06 10:42:06.059397+00');
INSERT INTO public.counters VALUES ('WE3WtFD8yrvFwO5Hi6BbKaAx2tV7XYrN84vl-idTiWQ', 1, '2027-01-06 10:42:06.080957+00');
INSERT INTO public.counters VALUES ('VrlpGtRfDYnkYt36rMaEul2pGdEa652_xlNQYAAhVSU', 1, '2027-01-06 10:42:06.105118+00');
INSERT INTO public.counters VALUES ('WSumfmcu5d9j-27whszZ1vvIxva3g_IYHl6Obybsq04', 1, '2027-01-06 10:42:06.13936+00');
INSERT INTO public.counters VALUES ('wiH6dK2SPOhP7oTEAvjCw0PtfE934rCi3Z-4obAU5c4', 1, '2027-01-06 10:42:06.1609+00');
INSERT INTO public.counters VALUES ('Hpcn_WI1pq2xeOjNvjluIf9oVxO3C5bE4ERVkg3tw74', 5, '2027-01-06 10:42:05.933537+00');
INSERT INTO public.counters VALUES ('WltMMbDRZ0ItBtFzPvHMzubM8uUwUuxeV1DLhULxB1g', 1, '2027-01-06 10:42:06.188501+00');
INSERT INTO public.counters VALUES ('Ds7wQTNwbvcorV-6zxCs9Nt-konVmi20rDiaTyC_wzE', 6, '2027-01-06 10:42:05.899438+00');
INSERT INTO public.counters VALUES ('d1TCMB5k1G7cNRR2gawPX-mkuOw4akril1WyfxeQax4', 1, '2027-01-06 10:42:06.214963+00');
INSERT INTO public.tokens VALUES ('sZHeFJBYOLbpOXOJS6rQ30b9EhRY6-fdrV5OUUhse6I', '7192e195-4356-4106-b74c-99911fa05769');
INSERT INTO public.tokens VALUES ('w__AxR2LQiZCY6no2j5P0e0lrdczoL6Mwpuv6BUnsK4', '7192e195-4356-4106-b74c-99911fa05769');
INSERT INTO public.tokens VALUES ('nyfxqTCm-g3lFN9YQxBKW2yRCUXDs3aymTNji8Brk3Y', '62065e7b-4c59-4611-88ff-0e08cf2e831d');
INSERT INTO public.tokens VALUES ('KJSpZeCVoKMM-kNGEihfJZcIzNhJA8YwushXsG8fSoE', '8b3c4d3e-bcd5-408d-94de-dbb8c3a9649c');
INSERT INTO public.users VALUES ('7192e195-4356-4106-b74c-99911fa05769', 'owner@example.com', '2027-01-06 09:42:05.970679+00');
INSERT INTO public.users VALUES ('62065e7b-4c59-4611-88ff-0e08cf2e831d', 'o''neill+dogs@example.org', '2027-01-06 09:42:06.08963+00');
INSERT INTO public.users VALUES ('8b3c4d3e-bcd5-408d-94de-dbb8c3a9649c', 'third.owner@mail.example.net', '2027-01-06 09:42:06.144903+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT codes_pkey PRIMARY KEY (email);
ALTER TABLE ONLY public.counters
    ADD CONSTRAINT counters_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_pkey PRIMARY KEY (hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX tokens_user_id ON public.tokens USING btree (user_id);
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
