SELECT pg_catalog.set_config('search_path', '', false);
CREATE TABLE public.activities (
    id uuid NOT NULL,
    family_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    server_updated_at timestamp with time zone NOT NULL,
    author_id uuid NOT NULL,
    actor_id uuid NOT NULL,
    recipient_ids uuid[],
    action text NOT NULL,
    record_type text,
    record_id uuid,
    parent_id uuid,
    title text NOT NULL,
    starts_at timestamp with time zone,
    all_day boolean NOT NULL,
    time_zone text,
    count integer NOT NULL
);
CREATE TABLE public.alembic_version (
    version_num character varying(32) NOT NULL
);
CREATE TABLE public.auth_sessions (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    last_used_at timestamp with time zone NOT NULL
);
CREATE TABLE public.birthdays (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    name text NOT NULL,
    month integer NOT NULL,
    day integer NOT NULL,
    year integer,
    shared boolean NOT NULL,
    remind_days_before integer NOT NULL,
    source text NOT NULL,
    source_ref text,
    linked_user_id uuid,
    family_id uuid,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    updated_by uuid NOT NULL,
    server_updated_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    field_edits jsonb NOT NULL,
    private_owner_id uuid,
    hidden_from_id uuid,
    former_viewer_ids uuid[] NOT NULL,
    CONSTRAINT ck_birthdays_unshared_is_private CHECK ((shared = (private_owner_id IS NULL)))
);
CREATE TABLE public.calendar_feeds (
    id uuid NOT NULL,
    created_by uuid NOT NULL,
    url text NOT NULL,
    name text NOT NULL,
    colour text NOT NULL,
    family_id uuid,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    updated_by uuid NOT NULL,
    server_updated_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    field_edits jsonb NOT NULL,
    private_owner_id uuid,
    hidden_from_id uuid,
    former_viewer_ids uuid[] NOT NULL
);
CREATE TABLE public.events (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    title text NOT NULL,
    all_day boolean NOT NULL,
    start timestamp with time zone NOT NULL,
    "end" timestamp with time zone NOT NULL,
    visibility text NOT NULL,
    participant_ids uuid[] NOT NULL,
    repeat_until date,
    excluded_dates date[] NOT NULL,
    reminder_offsets integer[] NOT NULL,
    location text NOT NULL,
    note text NOT NULL,
    series_id uuid,
    is_personal_override boolean NOT NULL,
    source_ref text,
    time_zone text NOT NULL,
    repeat text NOT NULL,
    repeat_interval integer NOT NULL,
    repeat_weekdays integer[] NOT NULL,
    family_id uuid,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    updated_by uuid NOT NULL,
    server_updated_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    field_edits jsonb NOT NULL,
    private_owner_id uuid,
    hidden_from_id uuid,
    former_viewer_ids uuid[] NOT NULL,
    CONSTRAINT ck_events_personal_is_private CHECK (((visibility = 'shared'::text) = (private_owner_id IS NULL)))
);
CREATE TABLE public.families (
    id uuid NOT NULL,
    name text NOT NULL,
    owner_id uuid NOT NULL,
    invite_code text NOT NULL,
    invite_expires_at timestamp with time zone NOT NULL,
    premium_until timestamp with time zone,
    server_updated_at timestamp with time zone DEFAULT now() NOT NULL,
    lost_cursor_ranges tstzmultirange NOT NULL,
    member_ids uuid[] NOT NULL,
    child_ids uuid[] NOT NULL,
    former_member_ids uuid[] NOT NULL,
    record_count_bound integer NOT NULL
);
CREATE TABLE public.gift_ideas (
    id uuid NOT NULL,
    birthday_id uuid NOT NULL,
    text text NOT NULL,
    price_estimate double precision,
    status text NOT NULL,
    family_id uuid,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    updated_by uuid NOT NULL,
    server_updated_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    field_edits jsonb NOT NULL,
    private_owner_id uuid,
    hidden_from_id uuid,
    former_viewer_ids uuid[] NOT NULL
);
CREATE TABLE public.list_items (
    id uuid NOT NULL,
    list_id uuid NOT NULL,
    name text NOT NULL,
    quantity double precision,
    unit text,
    category text,
    bought boolean NOT NULL,
    bought_by uuid,
    "position" bigint NOT NULL,
    family_id uuid,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    updated_by uuid NOT NULL,
    server_updated_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    field_edits jsonb NOT NULL,
    private_owner_id uuid,
    hidden_from_id uuid,
    former_viewer_ids uuid[] NOT NULL
);
CREATE TABLE public.photos (
    user_id uuid NOT NULL,
    jpeg bytea NOT NULL
);
CREATE TABLE public.rate_limit_counters (
    key text NOT NULL,
    count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.shopping_lists (
    id uuid NOT NULL,
    created_by uuid NOT NULL,
    name text NOT NULL,
    icon text NOT NULL,
    reminder_at timestamp with time zone,
    family_id uuid,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    updated_by uuid NOT NULL,
    server_updated_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    field_edits jsonb NOT NULL,
    private_owner_id uuid,
    hidden_from_id uuid,
    former_viewer_ids uuid[] NOT NULL
);
CREATE TABLE public.sign_in_codes (
    id bigint NOT NULL,
    email text NOT NULL,
    code_hash bytea NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
ALTER TABLE public.sign_in_codes ALTER COLUMN id ADD GENERATED BY DEFAULT AS IDENTITY (
    SEQUENCE NAME public.sign_in_codes_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.subscriptions (
    transaction_id text NOT NULL,
    family_id uuid NOT NULL,
    product_id text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.tasks (
    id uuid NOT NULL,
    creator_id uuid NOT NULL,
    assignee_id uuid,
    title text NOT NULL,
    note text NOT NULL,
    due_at timestamp with time zone,
    has_due_time boolean NOT NULL,
    reminder_at timestamp with time zone,
    status text NOT NULL,
    completed_at timestamp with time zone,
    completed_by uuid,
    repeat_anchor_at timestamp with time zone,
    rotation_ids uuid[] NOT NULL,
    predecessor_id uuid,
    time_zone text NOT NULL,
    repeat text NOT NULL,
    repeat_interval integer NOT NULL,
    repeat_weekdays integer[] NOT NULL,
    family_id uuid,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    updated_by uuid NOT NULL,
    server_updated_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    field_edits jsonb NOT NULL,
    private_owner_id uuid,
    hidden_from_id uuid,
    former_viewer_ids uuid[] NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    auth_id text,
    is_child boolean NOT NULL,
    display_name text NOT NULL,
    colour text NOT NULL,
    family_id uuid,
    joined_at timestamp with time zone,
    push_enabled boolean NOT NULL,
    change_alerts_enabled boolean NOT NULL,
    default_reminder_offset integer,
    default_visibility text NOT NULL,
    photo_version bigint
);
INSERT INTO public.activities VALUES ('6ee34722-df68-440a-8644-fe1b0827a0f8', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:24.721802+00', '2027-01-09 18:03:24.721802+00', '7894033d-72c6-448c-8787-d766f7be62cb', 'b219e540-6a81-4b64-b139-95237d711609', NULL, 'joined', NULL, NULL, NULL, 'Leo', NULL, false, NULL, 1);
INSERT INTO public.activities VALUES ('a068fbb9-2f6c-42e8-942f-36fa44cf41b4', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:24.957997+00', '2027-01-09 18:03:24.957997+00', '7d78faf8-fd6d-48de-a676-9ceb800b6f36', '7d78faf8-fd6d-48de-a676-9ceb800b6f36', NULL, 'joined', NULL, NULL, NULL, 'Tom', NULL, false, NULL, 1);
INSERT INTO public.activities VALUES ('f4046f44-0eea-4ae0-969e-4e76f26d17f5', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:25.108729+00', '2027-01-09 18:03:25.108729+00', 'a0e9e9cd-ae90-4134-90ce-72a72e77ec5c', 'a0e9e9cd-ae90-4134-90ce-72a72e77ec5c', NULL, 'joined', NULL, NULL, NULL, 'Tom', NULL, false, NULL, 1);
INSERT INTO public.activities VALUES ('1bf7560f-88bb-4a21-8122-d4764274c7a6', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:25.1958+00', '2027-01-09 18:03:25.1958+00', 'a0e9e9cd-ae90-4134-90ce-72a72e77ec5c', 'a0e9e9cd-ae90-4134-90ce-72a72e77ec5c', NULL, 'left', NULL, NULL, NULL, 'Tom', NULL, false, NULL, 1);
INSERT INTO public.activities VALUES ('b3961d2c-571b-4d06-95f3-fe366d30506d', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:25.309192+00', '2027-01-09 18:03:25.309192+00', '7894033d-72c6-448c-8787-d766f7be62cb', '7894033d-72c6-448c-8787-d766f7be62cb', NULL, 'created', 'events', '74333bf0-c859-4fc0-8d8d-f63b412d774c', NULL, 'Dentist', '2027-01-11 08:00:00+00', false, 'UTC', 1);
INSERT INTO public.activities VALUES ('6882ab04-bb9f-427b-aae6-1a5e2aee69d9', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:25.34973+00', '2027-01-09 18:03:25.34973+00', '7894033d-72c6-448c-8787-d766f7be62cb', '7894033d-72c6-448c-8787-d766f7be62cb', NULL, 'created', 'tasks', 'a854fd7d-9c35-47d0-962e-ae94978b98e5', NULL, 'Take the bins out', NULL, false, 'UTC', 1);
INSERT INTO public.activities VALUES ('416897c3-4651-4f71-9321-70c78a8eff8d', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:25.41123+00', '2027-01-09 18:03:25.41123+00', '7894033d-72c6-448c-8787-d766f7be62cb', '7894033d-72c6-448c-8787-d766f7be62cb', NULL, 'created', 'lists', 'cf562220-5095-4db9-aa79-d9ffe18b77b7', NULL, 'Weekly shop', NULL, false, NULL, 1);
INSERT INTO public.activities VALUES ('c047a35d-a378-4bd0-8e14-388393165452', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:25.463712+00', '2027-01-09 18:03:25.463712+00', '7894033d-72c6-448c-8787-d766f7be62cb', '7894033d-72c6-448c-8787-d766f7be62cb', NULL, 'created', 'lists', 'dc0939a1-fff6-412d-9e7c-539bd4abcf01', NULL, 'Weekly shop', NULL, false, NULL, 1);
INSERT INTO public.activities VALUES ('f788c272-5d8c-42f8-bc46-53717ee1cb55', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:25.493385+00', '2027-01-09 18:03:25.493385+00', '7894033d-72c6-448c-8787-d766f7be62cb', '7894033d-72c6-448c-8787-d766f7be62cb', NULL, 'created', 'listItems', 'eec879aa-4fe5-4925-aade-2d555783ca00', 'dc0939a1-fff6-412d-9e7c-539bd4abcf01', 'Eggs', NULL, false, NULL, 1);
INSERT INTO public.activities VALUES ('a651cca7-9404-4183-b0b8-c60604598c26', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:25.541239+00', '2027-01-09 18:03:25.541239+00', '7894033d-72c6-448c-8787-d766f7be62cb', '7894033d-72c6-448c-8787-d766f7be62cb', NULL, 'created', 'birthdays', '6abc1ace-d185-4fec-9e8b-8481f38b0439', NULL, 'Rosa', NULL, false, NULL, 1);
INSERT INTO public.activities VALUES ('7cf14a1a-b655-4d5c-ab86-8032ec836eb1', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:25.575701+00', '2027-01-09 18:03:25.575701+00', '7894033d-72c6-448c-8787-d766f7be62cb', '7894033d-72c6-448c-8787-d766f7be62cb', NULL, 'created', 'birthdays', 'fd123a4b-a7f6-4d73-a3a3-451ca7e68e14', NULL, 'Rosa', NULL, false, NULL, 1);
INSERT INTO public.activities VALUES ('bad62388-0e5f-4751-a4ee-3e63ca8e7300', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:25.598258+00', '2027-01-09 18:03:25.598258+00', '7894033d-72c6-448c-8787-d766f7be62cb', '7894033d-72c6-448c-8787-d766f7be62cb', NULL, 'created', 'giftIdeas', '73b46b44-b72a-45c5-a7ac-c6c527cb7910', 'fd123a4b-a7f6-4d73-a3a3-451ca7e68e14', 'Photo book', NULL, false, NULL, 1);
INSERT INTO public.activities VALUES ('50228653-8eee-4ac2-bcd0-fce9d2c9a404', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:25.638263+00', '2027-01-09 18:03:25.638263+00', '7894033d-72c6-448c-8787-d766f7be62cb', '7894033d-72c6-448c-8787-d766f7be62cb', NULL, 'created', 'calendarFeeds', '85543705-b840-404a-bbb1-b38ea9417575', NULL, 'School', NULL, false, NULL, 1);
INSERT INTO public.activities VALUES ('7beac87b-d91d-48ce-acdd-9d3cc4923498', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:25.719617+00', '2027-01-09 18:03:25.719617+00', '7d78faf8-fd6d-48de-a676-9ceb800b6f36', '7d78faf8-fd6d-48de-a676-9ceb800b6f36', NULL, 'bought', 'listItems', 'eec879aa-4fe5-4925-aade-2d555783ca00', 'dc0939a1-fff6-412d-9e7c-539bd4abcf01', 'Eggs', NULL, false, NULL, 1);
INSERT INTO public.activities VALUES ('579eb31c-b169-416d-9d24-7118163d2872', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:25.756684+00', '2027-01-09 18:03:25.756684+00', '7d78faf8-fd6d-48de-a676-9ceb800b6f36', '7d78faf8-fd6d-48de-a676-9ceb800b6f36', NULL, 'completed', 'tasks', 'a854fd7d-9c35-47d0-962e-ae94978b98e5', NULL, 'Take the bins out', NULL, false, 'UTC', 1);
INSERT INTO public.activities VALUES ('5196d93c-63a6-4328-a83e-fd0a2300f204', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:25.832165+00', '2027-01-09 18:03:25.832165+00', '7894033d-72c6-448c-8787-d766f7be62cb', '7894033d-72c6-448c-8787-d766f7be62cb', NULL, 'updated', 'birthdays', 'fd123a4b-a7f6-4d73-a3a3-451ca7e68e14', NULL, 'Rosa', NULL, false, NULL, 1);
INSERT INTO public.activities VALUES ('af23dcbe-e69f-42dd-9f4f-2b0098f668c2', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:25.879437+00', '2027-01-09 18:03:25.879437+00', '7894033d-72c6-448c-8787-d766f7be62cb', '7894033d-72c6-448c-8787-d766f7be62cb', NULL, 'deleted', 'lists', 'cf562220-5095-4db9-aa79-d9ffe18b77b7', NULL, 'Weekly shop', NULL, false, NULL, 1);
INSERT INTO public.alembic_version VALUES ('0001');
INSERT INTO public.auth_sessions VALUES ('15d9b6f8-3742-4265-bd5d-778b7a84831c', '7894033d-72c6-448c-8787-d766f7be62cb', '2027-01-09 18:03:24.291+00');
INSERT INTO public.auth_sessions VALUES ('bb7e069c-c554-4026-9d11-033c700c8295', '7d78faf8-fd6d-48de-a676-9ceb800b6f36', '2027-01-09 18:03:24.35+00');
INSERT INTO public.auth_sessions VALUES ('b33453a5-65e3-440f-83c1-ac6cea734861', 'a0e9e9cd-ae90-4134-90ce-72a72e77ec5c', '2027-01-09 18:03:24.396+00');
INSERT INTO public.birthdays VALUES ('6abc1ace-d185-4fec-9e8b-8481f38b0439', '7894033d-72c6-448c-8787-d766f7be62cb', 'Rosa', 1, 16, NULL, false, 3, 'manual', NULL, NULL, '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 17:03:25.532+00', '2027-01-09 18:03:25.79+00', '7894033d-72c6-448c-8787-d766f7be62cb', '2027-01-09 18:03:25.802297+00', NULL, '{"shared": {"updated_at": "2027-01-09T18:03:25.790Z", "updated_by": "7894033d-72c6-448c-8787-d766f7be62cb"}}', '7894033d-72c6-448c-8787-d766f7be62cb', NULL, '{b219e540-6a81-4b64-b139-95237d711609,7d78faf8-fd6d-48de-a676-9ceb800b6f36,a0e9e9cd-ae90-4134-90ce-72a72e77ec5c}');
INSERT INTO public.birthdays VALUES ('fd123a4b-a7f6-4d73-a3a3-451ca7e68e14', '7894033d-72c6-448c-8787-d766f7be62cb', 'Rosa', 1, 16, NULL, true, 3, 'manual', NULL, '7d78faf8-fd6d-48de-a676-9ceb800b6f36', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 17:03:25.566+00', '2027-01-09 18:03:25.828+00', '7894033d-72c6-448c-8787-d766f7be62cb', '2027-01-09 18:03:25.832165+00', NULL, '{"linked_user_id": {"updated_at": "2027-01-09T18:03:25.828Z", "updated_by": "7894033d-72c6-448c-8787-d766f7be62cb"}}', NULL, NULL, '{}');
INSERT INTO public.calendar_feeds VALUES ('85543705-b840-404a-bbb1-b38ea9417575', '7894033d-72c6-448c-8787-d766f7be62cb', 'https://example.com/a.ics', 'School', '#4CBF73', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 17:03:25.625+00', '2027-01-09 17:03:25.625+00', '7894033d-72c6-448c-8787-d766f7be62cb', '2027-01-09 18:03:25.638263+00', NULL, '{}', NULL, NULL, '{}');
INSERT INTO public.events VALUES ('e9ae284d-d1fb-4027-9506-777ecc29793d', '7d78faf8-fd6d-48de-a676-9ceb800b6f36', 'Dentist', false, '2027-01-11 08:00:00+00', '2027-01-11 09:00:00+00', 'personal', '{}', NULL, '{}', '{}', '', '', NULL, false, NULL, 'UTC', 'none', 1, '{}', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 17:03:25.021+00', '2027-01-09 17:03:25.021+00', '7d78faf8-fd6d-48de-a676-9ceb800b6f36', '2027-01-09 18:03:25.030298+00', NULL, '{}', '7d78faf8-fd6d-48de-a676-9ceb800b6f36', NULL, '{}');
INSERT INTO public.events VALUES ('8d9bdd5a-6d68-4df9-908c-8a109438c79e', 'a0e9e9cd-ae90-4134-90ce-72a72e77ec5c', 'Dentist', false, '2027-01-11 08:00:00+00', '2027-01-11 09:00:00+00', 'personal', '{}', NULL, '{}', '{}', '', '', NULL, false, NULL, 'UTC', 'none', 1, '{}', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 17:03:25.156+00', '2027-01-09 17:03:25.156+00', 'a0e9e9cd-ae90-4134-90ce-72a72e77ec5c', '2027-01-09 18:03:25.1958+00', '2027-01-09 18:03:25.1958+00', '{}', 'a0e9e9cd-ae90-4134-90ce-72a72e77ec5c', NULL, '{}');
INSERT INTO public.events VALUES ('58340491-f916-4dc6-b240-58475327a404', 'a0e9e9cd-ae90-4134-90ce-72a72e77ec5c', 'Dentist', false, '2027-01-11 08:00:00+00', '2027-01-11 09:00:00+00', 'personal', '{}', NULL, '{}', '{}', '', '', NULL, false, NULL, 'UTC', 'none', 1, '{}', NULL, '2027-01-09 17:03:25.156+00', '2027-01-09 17:03:25.156+00', 'a0e9e9cd-ae90-4134-90ce-72a72e77ec5c', '2027-01-09 18:03:25.165253+00', NULL, '{}', 'a0e9e9cd-ae90-4134-90ce-72a72e77ec5c', NULL, '{}');
INSERT INTO public.events VALUES ('74333bf0-c859-4fc0-8d8d-f63b412d774c', '7894033d-72c6-448c-8787-d766f7be62cb', 'Dentist', false, '2027-01-11 08:00:00+00', '2027-01-11 09:00:00+00', 'shared', '{}', NULL, '{}', '{}', '', '', NULL, false, NULL, 'UTC', 'none', 1, '{}', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 17:03:25.298+00', '2027-01-09 17:03:25.298+00', '7894033d-72c6-448c-8787-d766f7be62cb', '2027-01-09 18:03:25.309192+00', NULL, '{}', NULL, NULL, '{}');
INSERT INTO public.families VALUES ('63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', 'Home', '7894033d-72c6-448c-8787-d766f7be62cb', '5TR5CU', '2027-01-16 18:03:25.265+00', '2028-01-09 18:03:24.615+00', '2027-01-09 18:03:25.879437+00', '{}', '{7894033d-72c6-448c-8787-d766f7be62cb,b219e540-6a81-4b64-b139-95237d711609,7d78faf8-fd6d-48de-a676-9ceb800b6f36}', '{b219e540-6a81-4b64-b139-95237d711609}', '{a0e9e9cd-ae90-4134-90ce-72a72e77ec5c}', 22);
INSERT INTO public.gift_ideas VALUES ('73b46b44-b72a-45c5-a7ac-c6c527cb7910', 'fd123a4b-a7f6-4d73-a3a3-451ca7e68e14', 'Photo book', NULL, 'idea', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 17:03:25.589+00', '2027-01-09 17:03:25.589+00', '7894033d-72c6-448c-8787-d766f7be62cb', '2027-01-09 18:03:25.832165+00', NULL, '{}', NULL, '7d78faf8-fd6d-48de-a676-9ceb800b6f36', '{7d78faf8-fd6d-48de-a676-9ceb800b6f36}');
INSERT INTO public.list_items VALUES ('eec879aa-4fe5-4925-aade-2d555783ca00', 'dc0939a1-fff6-412d-9e7c-539bd4abcf01', 'Eggs', 1.5, NULL, NULL, true, '7d78faf8-fd6d-48de-a676-9ceb800b6f36', 0, '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 17:03:25.483+00', '2027-01-09 18:03:25.702+00', '7d78faf8-fd6d-48de-a676-9ceb800b6f36', '2027-01-09 18:03:25.719617+00', NULL, '{"bought": {"updated_at": "2027-01-09T18:03:25.702Z", "updated_by": "7d78faf8-fd6d-48de-a676-9ceb800b6f36"}, "quantity": {"updated_at": "2027-01-09T18:03:25.702Z", "updated_by": "7d78faf8-fd6d-48de-a676-9ceb800b6f36"}}', NULL, NULL, '{}');
INSERT INTO public.photos VALUES ('7894033d-72c6-448c-8787-d766f7be62cb', '\xffd8ffe000104a46494600010100000100010000ffdb0043000503040404030504040405050506070c08070707070f0b0b090c110f1212110f111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1effdb0043010505050706070e08080e1e1411141e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1effc00011080100010003012200021101031101ffc4001f0000010501010101010100000000000000000102030405060708090a0bffc400b5100002010303020403050504040000017d01020300041105122131410613516107227114328191a1082342b1c11552d1f02433627282090a161718191a25262728292a3435363738393a434445464748494a535455565758595a636465666768696a737475767778797a838485868788898a92939495969798999aa2a3a4a5a6a7a8a9aab2b3b4b5b6b7b8b9bac2c3c4c5c6c7c8c9cad2d3d4d5d6d7d8d9dae1e2e3e4e5e6e7e8e9eaf1f2f3f4f5f6f7f8f9faffc4001f0100030101010101010101010000000000000102030405060708090a0bffc400b51100020102040403040705040400010277000102031104052131061241510761711322328108144291a1b1c109233352f0156272d10a162434e125f11718191a262728292a35363738393a434445464748494a535455565758595a636465666768696a737475767778797a82838485868788898a92939495969798999aa2a3a4a5a6a7a8a9aab2b3b4b5b6b7b8b9bac2c3c4c5c6c7c8c9cad2d3d4d5d6d7d8d9dae2e3e4e5e6e7e8e9eaf2f3f4f5f6f7f8f9faffda000c03010002110311003f00f2ca28a2bf3a3fb2c28a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a0028a28a00fffd9');
INSERT INTO public.rate_limit_counters VALUES ('code-requests:email:owner@example.com', 1, '2027-01-09 19:03:24.183+00');
INSERT INTO public.rate_limit_counters VALUES ('wrong-codes:lockout:owner@example.com', 0, '2027-01-10 18:03:24.262+00');
INSERT INTO public.rate_limit_counters VALUES ('wrong-codes:daily:owner@example.com', 0, '2027-01-10 18:03:24.265+00');
INSERT INTO public.rate_limit_counters VALUES ('code-requests:email:member@example.com', 1, '2027-01-09 19:03:24.312+00');
INSERT INTO public.rate_limit_counters VALUES ('wrong-codes:lockout:member@example.com', 0, '2027-01-10 18:03:24.335+00');
INSERT INTO public.rate_limit_counters VALUES ('wrong-codes:daily:member@example.com', 0, '2027-01-10 18:03:24.338+00');
INSERT INTO public.rate_limit_counters VALUES ('code-requests:email:former-member@example.com', 1, '2027-01-09 19:03:24.36+00');
INSERT INTO public.rate_limit_counters VALUES ('wrong-codes:lockout:former-member@example.com', 0, '2027-01-10 18:03:24.378+00');
INSERT INTO public.rate_limit_counters VALUES ('wrong-codes:daily:former-member@example.com', 0, '2027-01-10 18:03:24.381+00');
INSERT INTO public.rate_limit_counters VALUES ('failed-joins:account:7d78faf8-fd6d-48de-a676-9ceb800b6f36', 0, '2027-01-10 18:03:24.926+00');
INSERT INTO public.rate_limit_counters VALUES ('failed-joins:account:a0e9e9cd-ae90-4134-90ce-72a72e77ec5c', 0, '2027-01-10 18:03:25.095+00');
INSERT INTO public.rate_limit_counters VALUES ('failed-joins:address:127.0.0.1', 0, '2027-01-10 18:03:24.942+00');
INSERT INTO public.rate_limit_counters VALUES ('code-requests:address:127.0.0.1', 4, '2027-01-09 19:03:24.23+00');
INSERT INTO public.rate_limit_counters VALUES ('code-requests:email:invitee@example.com', 1, '2027-01-09 19:03:25.919+00');
INSERT INTO public.shopping_lists VALUES ('dc0939a1-fff6-412d-9e7c-539bd4abcf01', '7894033d-72c6-448c-8787-d766f7be62cb', 'Weekly shop', 'cart', NULL, '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 17:03:25.446+00', '2027-01-09 17:03:25.446+00', '7894033d-72c6-448c-8787-d766f7be62cb', '2027-01-09 18:03:25.463712+00', NULL, '{}', NULL, NULL, '{}');
INSERT INTO public.shopping_lists VALUES ('cf562220-5095-4db9-aa79-d9ffe18b77b7', '7894033d-72c6-448c-8787-d766f7be62cb', 'Weekly shop', 'cart', NULL, '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 17:03:25.386+00', '2027-01-09 18:03:25.871+00', '7894033d-72c6-448c-8787-d766f7be62cb', '2027-01-09 18:03:25.879437+00', '2027-01-09 18:03:25.879437+00', '{}', NULL, NULL, '{}');
INSERT INTO public.sign_in_codes VALUES (4, 'invitee@example.com', '\x159fdfc31a564144ad3610b98fa2dea5cbdf6a8a7d38d801130879fae7d88482', '2027-01-09 18:13:25.934+00');
INSERT INTO public.subscriptions VALUES ('f3a0802a-cc06-4604-9a54-be95d67251d0', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', 'kinweek_plus_yearly', '2028-01-09 18:03:24.615+00');
INSERT INTO public.tasks VALUES ('a854fd7d-9c35-47d0-962e-ae94978b98e5', '7894033d-72c6-448c-8787-d766f7be62cb', NULL, 'Take the bins out', '', NULL, true, NULL, 'done', '2027-01-09 18:03:25.75+00', '7d78faf8-fd6d-48de-a676-9ceb800b6f36', NULL, '{}', NULL, 'UTC', 'none', 1, '{}', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 17:03:25.339+00', '2027-01-09 18:03:25.75+00', '7d78faf8-fd6d-48de-a676-9ceb800b6f36', '2027-01-09 18:03:25.756684+00', NULL, '{"status": {"updated_at": "2027-01-09T18:03:25.750Z", "updated_by": "7d78faf8-fd6d-48de-a676-9ceb800b6f36"}}', NULL, NULL, '{}');
INSERT INTO public.users VALUES ('b219e540-6a81-4b64-b139-95237d711609', NULL, true, 'Leo', '#4CBF73', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:24.721802+00', true, true, NULL, 'shared', NULL);
INSERT INTO public.users VALUES ('7894033d-72c6-448c-8787-d766f7be62cb', 'owner@example.com', false, 'Maya', '#4F9DF5', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:24.497078+00', true, true, NULL, 'shared', 1799517804882);
INSERT INTO public.users VALUES ('7d78faf8-fd6d-48de-a676-9ceb800b6f36', 'member@example.com', false, 'Tom', '#F5A13D', '63a3cdab-3d72-417b-ad83-23cc4d9bf9ce', '2027-01-09 18:03:24.957997+00', true, true, NULL, 'shared', NULL);
INSERT INTO public.users VALUES ('a0e9e9cd-ae90-4134-90ce-72a72e77ec5c', 'former-member@example.com', false, 'Tom', '#F5A13D', NULL, '2027-01-09 18:03:25.108729+00', true, true, NULL, 'shared', NULL);
SELECT pg_catalog.setval('public.sign_in_codes_id_seq', 4, true);
ALTER TABLE ONLY public.alembic_version
    ADD CONSTRAINT alembic_version_pkc PRIMARY KEY (version_num);
ALTER TABLE ONLY public.activities
    ADD CONSTRAINT pk_activities PRIMARY KEY (id);
ALTER TABLE ONLY public.auth_sessions
    ADD CONSTRAINT pk_auth_sessions PRIMARY KEY (id);
ALTER TABLE ONLY public.birthdays
    ADD CONSTRAINT pk_birthdays PRIMARY KEY (id);
ALTER TABLE ONLY public.calendar_feeds
    ADD CONSTRAINT pk_calendar_feeds PRIMARY KEY (id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT pk_events PRIMARY KEY (id);
ALTER TABLE ONLY public.families
    ADD CONSTRAINT pk_families PRIMARY KEY (id);
ALTER TABLE ONLY public.gift_ideas
    ADD CONSTRAINT pk_gift_ideas PRIMARY KEY (id);
ALTER TABLE ONLY public.list_items
    ADD CONSTRAINT pk_list_items PRIMARY KEY (id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT pk_photos PRIMARY KEY (user_id);
ALTER TABLE ONLY public.rate_limit_counters
    ADD CONSTRAINT pk_rate_limit_counters PRIMARY KEY (key);
ALTER TABLE ONLY public.shopping_lists
    ADD CONSTRAINT pk_shopping_lists PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT pk_sign_in_codes PRIMARY KEY (id);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT pk_subscriptions PRIMARY KEY (transaction_id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT pk_tasks PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT pk_users PRIMARY KEY (id);
ALTER TABLE ONLY public.families
    ADD CONSTRAINT uq_families_invite_code UNIQUE (invite_code);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT uq_users_auth_id UNIQUE (auth_id);
CREATE INDEX ix_activities_family_id_server_updated_at ON public.activities USING btree (family_id, server_updated_at);
CREATE INDEX ix_auth_sessions_user_id ON public.auth_sessions USING btree (user_id);
CREATE INDEX ix_birthdays_family_id_server_updated_at ON public.birthdays USING btree (family_id, server_updated_at);
CREATE INDEX ix_birthdays_private_owner_id ON public.birthdays USING btree (private_owner_id) WHERE (private_owner_id IS NOT NULL);
CREATE INDEX ix_calendar_feeds_family_id_server_updated_at ON public.calendar_feeds USING btree (family_id, server_updated_at);
CREATE INDEX ix_events_family_id_server_updated_at ON public.events USING btree (family_id, server_updated_at);
CREATE INDEX ix_events_private_owner_id ON public.events USING btree (private_owner_id) WHERE (private_owner_id IS NOT NULL);
CREATE INDEX ix_events_series_id ON public.events USING btree (series_id) WHERE (series_id IS NOT NULL);
CREATE INDEX ix_events_source_ref_family_id ON public.events USING btree (source_ref, family_id) WHERE (source_ref IS NOT NULL);
CREATE INDEX ix_gift_ideas_birthday_id ON public.gift_ideas USING btree (birthday_id);
CREATE INDEX ix_gift_ideas_family_id_server_updated_at ON public.gift_ideas USING btree (family_id, server_updated_at);
CREATE INDEX ix_gift_ideas_private_owner_id ON public.gift_ideas USING btree (private_owner_id) WHERE (private_owner_id IS NOT NULL);
CREATE INDEX ix_list_items_family_id_server_updated_at ON public.list_items USING btree (family_id, server_updated_at);
CREATE INDEX ix_list_items_list_id ON public.list_items USING btree (list_id);
CREATE INDEX ix_shopping_lists_family_id_server_updated_at ON public.shopping_lists USING btree (family_id, server_updated_at);
CREATE INDEX ix_sign_in_codes_email ON public.sign_in_codes USING btree (email);
CREATE INDEX ix_subscriptions_family_id ON public.subscriptions USING btree (family_id);
CREATE INDEX ix_tasks_family_id_server_updated_at ON public.tasks USING btree (family_id, server_updated_at);
CREATE INDEX ix_users_family_id ON public.users USING btree (family_id);
ALTER TABLE ONLY public.activities
    ADD CONSTRAINT fk_activities_family_id FOREIGN KEY (family_id) REFERENCES public.families(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.auth_sessions
    ADD CONSTRAINT fk_auth_sessions_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.birthdays
    ADD CONSTRAINT fk_birthdays_family_id FOREIGN KEY (family_id) REFERENCES public.families(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.calendar_feeds
    ADD CONSTRAINT fk_calendar_feeds_family_id FOREIGN KEY (family_id) REFERENCES public.families(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.events
    ADD CONSTRAINT fk_events_family_id FOREIGN KEY (family_id) REFERENCES public.families(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.gift_ideas
    ADD CONSTRAINT fk_gift_ideas_birthday_id FOREIGN KEY (birthday_id) REFERENCES public.birthdays(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.gift_ideas
    ADD CONSTRAINT fk_gift_ideas_family_id FOREIGN KEY (family_id) REFERENCES public.families(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.list_items
    ADD CONSTRAINT fk_list_items_family_id FOREIGN KEY (family_id) REFERENCES public.families(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.list_items
    ADD CONSTRAINT fk_list_items_list_id FOREIGN KEY (list_id) REFERENCES public.shopping_lists(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT fk_photos_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.shopping_lists
    ADD CONSTRAINT fk_shopping_lists_family_id FOREIGN KEY (family_id) REFERENCES public.families(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT fk_subscriptions_family_id FOREIGN KEY (family_id) REFERENCES public.families(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT fk_tasks_family_id FOREIGN KEY (family_id) REFERENCES public.families(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.users
    ADD CONSTRAINT fk_users_family_id FOREIGN KEY (family_id) REFERENCES public.families(id) ON DELETE SET NULL;
