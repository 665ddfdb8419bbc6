export default /* sql */ `
-- Tables whose text was folded for search by an earlier rule. The rule is not SQL, so the server folds them again as it starts.
create table stale_folds (table_name text primary key);

insert into stale_folds values ('items'), ('vouchers'), ('cards'), ('rewind_items');

-- What puts a file among a member's recent ones. Being one of the files in a ZIP does not.
create function is_use_of_file(action text, target_type text, detail jsonb) returns boolean language sql immutable parallel safe
return target_type in ('file', 'voucher') and not detail ? 'archive'
	and action in ('view', 'download', 'upload', 'rename', 'move', 'restore', 'version_restore', 'voucher_edit');

create index audit_entries_uses on audit_entries (user_id, at) where is_use_of_file(action, target_type, detail);

-- A member's latest look at a file or voucher, among those too close to another to be audited.
create table repeated_views (
	org_id uuid not null,
	user_id uuid not null,
	target_id text not null,
	at timestamptz(3) not null,
	primary key (user_id, target_id),
	foreign key (org_id, user_id) references users (org_id, id)
);

create index on repeated_views (user_id, at);
`
