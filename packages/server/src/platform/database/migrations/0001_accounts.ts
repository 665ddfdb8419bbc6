export default /* sql */ `
create function refuse_change() returns trigger language plpgsql as $$
begin
	raise exception '% on % is not allowed', tg_op, tg_table_name using errcode = 'insufficient_privilege';
end $$;

-- The queue's own tables are closed to the role that serves requests.
create function enqueue_job(task text, payload json, priority integer, max_attempts integer, job_key text, run_at timestamptz)
returns void language plpgsql security definer set search_path = pg_catalog as $$
begin
	perform graphile_worker.add_job(task, payload, run_at => run_at, max_attempts => max_attempts, job_key => job_key, priority => priority);
end $$;

create table organisations (
	id uuid primary key,
	name text not null,
	language text not null check (language in ('ja', 'en')),
	ip_enforced boolean not null default false,
	trash_days integer not null default 30 check (trash_days >= 1),
	wrapped_key bytea not null,
	first_device_approved boolean not null default false,
	root_folder_id uuid not null,
	shared_folder_id uuid not null,
	vouchers_folder_id uuid not null,
	cards_folder_id uuid not null,
	everyone_group_id uuid not null,
	accounting_group_id uuid not null,
	created_at timestamptz(3) not null
);

create table users (
	id uuid primary key default gen_random_uuid(),
	org_id uuid not null references organisations,
	email text collate "C" not null,
	display_name text not null,
	role text not null check (role in ('member', 'admin')),
	status text not null check (status in ('invited', 'active', 'disabled')),
	password_hash text,
	voucher_folder_id uuid,
	created_at timestamptz(3) not null,
	unique (org_id, id),
	unique (org_id, email),
	check (status <> 'active' or password_hash is not null)
);

-- An invitation that is not yet accepted reserves no address.
create unique index users_account_email on users (email) where password_hash is not null;

create table groups (
	id uuid primary key default gen_random_uuid(),
	org_id uuid not null references organisations,
	name text collate "C" not null,
	built_in text check (built_in in ('everyone', 'accounting')),
	unique (org_id, id),
	constraint groups_name unique (org_id, name)
);

-- Everyone has its rows here too, so no query treats it apart.
create table group_members (
	org_id uuid not null,
	group_id uuid not null,
	user_id uuid not null,
	primary key (user_id, group_id),
	foreign key (org_id, group_id) references groups (org_id, id) on delete cascade,
	foreign key (org_id, user_id) references users (org_id, id)
);

create index on group_members (group_id);

create table devices (
	id uuid primary key default gen_random_uuid(),
	org_id uuid not null,
	user_id uuid not null,
	install_hash bytea not null,
	name text not null,
	model text not null,
	os text not null,
	status text not null check (status in ('pending', 'approved', 'rejected', 'revoked')),
	requested_at timestamptz(3) not null,
	decided_by uuid,
	decided_at timestamptz(3),
	last_ip text,
	unique (org_id, id),
	unique (user_id, install_hash),
	foreign key (org_id, user_id) references users (org_id, id),
	foreign key (org_id, decided_by) references users (org_id, id)
);

create index on devices (org_id, status, requested_at, id);

create table sessions (
	token_hash bytea primary key,
	org_id uuid not null,
	device_id uuid not null,
	last_used_at timestamptz(3) not null,
	last_ip text,
	-- An ended session is kept so that it can still say why it is refused.
	ended boolean not null default false,
	foreign key (org_id, device_id) references devices (org_id, id)
);

create index on sessions (device_id);

create table links (
	token_hash bytea primary key,
	purpose text not null check (purpose in ('setup', 'invitation', 'reset')),
	org_id uuid,
	user_id uuid,
	issued_by uuid,
	expires_at timestamptz(3) not null,
	check ((purpose = 'setup') = (user_id is null)),
	foreign key (org_id, user_id) references users (org_id, id) match full,
	foreign key (org_id, issued_by) references users (org_id, id)
);

-- The layout that rate-limiter-flexible expects.
create table throttles (key varchar(255) primary key, points integer not null default 0, expire bigint);

create table audit_entries (
	id bigint generated always as identity primary key,
	org_id uuid not null,
	user_id uuid,
	device_id uuid,
	ip text not null,
	action text not null,
	target_type text not null,
	target_id text not null,
	detail jsonb not null,
	at timestamptz(3) not null
);

create index on audit_entries (org_id, at, id);
create index on audit_entries (org_id, user_id, at, id);
create index on audit_entries (org_id, action, at, id);
create index audit_entries_views on audit_entries (device_id, target_id, at) where action = 'view';

create trigger append_only before update or delete or truncate on audit_entries for each statement execute function refuse_change();

create table support_requests (
	id uuid primary key default gen_random_uuid(),
	org_id uuid not null,
	user_id uuid not null,
	subject text not null,
	message text not null,
	created_at timestamptz(3) not null,
	foreign key (org_id, user_id) references users (org_id, id)
);
`
