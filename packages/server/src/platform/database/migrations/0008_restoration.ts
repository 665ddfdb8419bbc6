export default /* sql */ `
create index items_trash on items (org_id, deleted_at, id) where deleted_at is not null and purged_at is null;
create index items_expiring on items (purge_at) where deleted_at is not null and purged_at is null and voucher_id is null;
create index items_purged_with_folder on items (org_id, purged_at) where purged_at = deleted_at;

-- The mark that restore refuses. It stands from before the first file of a deletion is removed until after the last.
create table purges (
	item_id uuid primary key,
	org_id uuid not null,
	file_count integer not null default 0,
	foreign key (org_id, item_id) references items (org_id, id)
);

-- Objects whose rows are gone and whose bytes are still to be removed.
create table purged_objects (
	org_id uuid not null references organisations,
	object_key text collate "C" primary key
);

-- A previewed rewind, and once it is applied, the stretch of the journal that it wrote.
create table rewinds (
	id uuid primary key default gen_random_uuid(),
	org_id uuid not null,
	folder_id uuid not null,
	user_id uuid not null,
	moment timestamptz(3),
	only_user_id uuid,
	only_device_id uuid,
	undoes_id uuid,
	-- The last change that the preview saw. Later ones are never taken back.
	horizon bigint not null,
	fingerprint text not null,
	previewed_at timestamptz(3) not null,
	applied_at timestamptz(3),
	first_change_id bigint,
	last_change_id bigint,
	unique (org_id, id),
	check (num_nonnulls(moment, undoes_id) = 1),
	foreign key (org_id, folder_id) references folders (org_id, id),
	foreign key (org_id, user_id) references users (org_id, id),
	foreign key (org_id, undoes_id) references rewinds (org_id, id)
);

create index on rewinds (org_id, applied_at);
`
