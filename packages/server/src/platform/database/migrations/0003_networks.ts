export default /* sql */ `
create table ip_rules (
	id uuid primary key default gen_random_uuid(),
	position bigint generated always as identity,
	org_id uuid not null references organisations,
	-- Null is any network, which is never for everyone.
	cidr cidr,
	label text not null,
	enabled boolean not null default true,
	expires_at timestamptz(3),
	user_id uuid,
	group_id uuid,
	principal_id uuid generated always as (coalesce(user_id, group_id)) stored,
	created_at timestamptz(3) not null,
	last_admitted_at timestamptz(3),
	check (user_id is null or group_id is null),
	check (num_nonnulls(cidr, user_id, group_id) > 0),
	foreign key (org_id, user_id) references users (org_id, id),
	foreign key (org_id, group_id) references groups (org_id, id)
);

create index on ip_rules (org_id, position);

-- Each process keeps an organisation's rules in memory for as long as the gate reads the same revision.
-- It is random, so that it cannot come round again after a backup is restored.
alter table organisations add column rules_revision uuid not null default gen_random_uuid();

create function revise_rules() returns trigger language plpgsql as $$
begin
	update public.organisations set rules_revision = gen_random_uuid() where id = coalesce(new.org_id, old.org_id);

	return null;
end $$;

create trigger revise after insert or delete or update of cidr, enabled, expires_at, user_id, group_id on ip_rules
for each row execute function revise_rules();

-- Where members have passed the gate.
create table member_addresses (
	org_id uuid not null,
	user_id uuid not null,
	ip text not null,
	last_seen_at timestamptz(3) not null,
	primary key (org_id, user_id, ip),
	foreign key (org_id, user_id) references users (org_id, id)
);

create table refused_addresses (
	org_id uuid not null,
	user_id uuid not null,
	-- Empty where it could not be read.
	ip text not null,
	count bigint not null,
	proof smallint not null,
	last_at timestamptz(3) not null,
	primary key (org_id, user_id, ip),
	foreign key (org_id, user_id) references users (org_id, id)
);

create table refusal_budgets (
	org_id uuid not null,
	user_id uuid not null,
	code text not null,
	hour timestamptz not null,
	used bigint not null,
	primary key (user_id, code),
	foreign key (org_id, user_id) references users (org_id, id)
);

-- Refusals past the budget, until their minute is over and they become one audit entry.
create table refusal_tallies (
	org_id uuid not null,
	user_id uuid not null,
	code text not null,
	minute timestamptz not null,
	count bigint not null,
	action text not null,
	device_id uuid,
	ip text,
	primary key (user_id, code, minute),
	foreign key (org_id, user_id) references users (org_id, id)
);

create table recovery_codes (
	org_id uuid not null,
	user_id uuid not null,
	code_hash bytea not null,
	primary key (user_id, code_hash),
	foreign key (org_id, user_id) references users (org_id, id)
);

create function void_recovery_codes() returns trigger language plpgsql as $$
begin
	delete from public.recovery_codes where user_id = new.id;

	return null;
end $$;

create trigger void_recovery_codes after update of role, status on users
for each row when (new.role <> 'admin' or new.status <> 'active') execute function void_recovery_codes();
`
