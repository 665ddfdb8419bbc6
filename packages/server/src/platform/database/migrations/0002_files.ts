export default /* sql */ `
-- Every character and pair of characters. Japanese words are often too short for trigrams.
create function grams(folded text) returns text[] language plpgsql immutable strict parallel safe as $$
declare
	parts text[] := string_to_array(folded, null);
begin
	for place in 1..length(folded) - 1 loop
		parts := parts || (parts[place] || parts[place + 1]);
	end loop;

	return parts;
end $$;

create table items (
	id uuid primary key,
	org_id uuid not null references organisations,
	kind text not null check (kind in ('folder', 'file')),
	parent_id uuid,
	name text collate "C" not null,
	search_name text collate "C" not null,
	sort_name text collate "C" not null,
	built_in text check (built_in in ('root', 'shared', 'vouchers', 'member_vouchers', 'cards')),
	owner_id uuid,
	-- Set on an item restored to the root: the folder it came from, whose rights it keeps.
	rights_from_id uuid,
	rights_folder_id uuid not null generated always as (case kind when 'folder' then id else coalesce(rights_from_id, parent_id) end) stored,
	current_version_id uuid,
	size bigint not null default 0,
	mime text,
	voucher_id uuid,
	updated_at timestamptz(3) not null,
	deleted_at timestamptz(3),
	deleted_by uuid,
	purge_at timestamptz(3),
	purged_at timestamptz(3),
	unique (org_id, id),
	check (parent_id is not null or built_in in ('root', 'cards')),
	check (built_in is null or deleted_at is null),
	check (purged_at is null or (voucher_id is null and deleted_at is not null)),
	foreign key (org_id, owner_id) references users (org_id, id),
	foreign key (org_id, deleted_by) references users (org_id, id)
);

-- What the tree implies for each folder, kept by the triggers below so that no read has to walk it.
create table folders (
	id uuid primary key,
	org_id uuid not null,
	-- The real ancestors from the root down, and the folder itself.
	lineage uuid[] not null,
	-- The folder whose grants decide: this one if it has any, else the one that it inherits from.
	scope_id uuid not null,
	unique (org_id, id),
	foreign key (org_id, id) references items (org_id, id) on delete cascade
);

alter table items
	add foreign key (org_id, parent_id) references folders (org_id, id),
	add foreign key (org_id, rights_from_id) references folders (org_id, id);

alter table users add foreign key (org_id, voucher_folder_id) references folders (org_id, id);

create unique index items_name on items (parent_id, name) where deleted_at is null;
create index items_by_name on items (parent_id, kind, sort_name, id);
create index items_by_date on items (parent_id, kind, updated_at, id) where deleted_at is null;
create index items_by_size on items (parent_id, kind, size, id) where deleted_at is null;
create index items_search on items using gin (grams(search_name));
create index items_deleted_folders on items (id) where kind = 'folder' and deleted_at is not null;
create index items_vouchers on items (parent_id) where voucher_id is not null;
create index items_rights_from on items (rights_from_id) where rights_from_id is not null;
create index folders_lineage on folders using gin (lineage) with (fastupdate = off);
create index folders_scope on folders (scope_id);

create table folder_grants (
	org_id uuid not null,
	folder_id uuid not null,
	user_id uuid,
	group_id uuid,
	principal_id uuid not null generated always as (coalesce(user_id, group_id)) stored,
	-- none, view, edit, manage
	rank smallint not null check (rank between 0 and 3),
	primary key (folder_id, principal_id),
	check (num_nonnulls(user_id, group_id) = 1),
	foreign key (org_id, folder_id) references folders (org_id, id) on delete cascade,
	foreign key (org_id, user_id) references users (org_id, id),
	foreign key (org_id, group_id) references groups (org_id, id)
);

create index on folder_grants (principal_id, rank, folder_id);

create function refresh_lineage(top uuid) returns void language sql as $$
	with recursive up as (
		select parent_id, array[id] as lineage from items where id = top
		union all
		select items.parent_id, items.id || up.lineage from up join items on items.id = up.parent_id where items.id <> all(up.lineage)
	), down as (
		-- A cycle never reaches the root, and the null lineage that results is refused.
		select top as id, (select lineage from up where parent_id is null) as lineage
		union all
		select items.id, down.lineage || items.id
		from down join items on items.parent_id = down.id and items.kind = 'folder' where down.lineage is not null
	)
	update folders set lineage = down.lineage from down where folders.id = down.id and folders.lineage is distinct from down.lineage
$$;

create function refresh_scope(top uuid) returns void language sql as $$
	with recursive heirs as (
		select top as id
		union
		select heir.id from heirs, lateral (
			select id from items where parent_id = heirs.id and kind = 'folder' and rights_from_id is null
			union all
			select id from items where rights_from_id = heirs.id and kind = 'folder'
		) heir
		where not exists (select from folder_grants where folder_id = heir.id)
	), scope as (
		select case when above.id is null or exists (select from folder_grants where folder_id = top) then top else above.scope_id end as id
		from items left join folders above on above.id = coalesce(items.rights_from_id, items.parent_id) where items.id = top
	)
	update folders set scope_id = scope.id from heirs, scope where folders.id = heirs.id and folders.scope_id <> scope.id
$$;

create function place_folder() returns trigger language plpgsql as $$
begin
	if tg_op = 'INSERT' then
		insert into folders (id, org_id, lineage, scope_id) values (
			new.id,
			new.org_id,
			(select lineage from folders where id = new.parent_id) || new.id,
			coalesce((select scope_id from folders where id = coalesce(new.rights_from_id, new.parent_id)), new.id)
		);
	else
		perform refresh_lineage(new.id), refresh_scope(new.id);
	end if;

	return null;
end $$;

create trigger place_new after insert on items for each row when (new.kind = 'folder') execute function place_folder();
create trigger place_moved after update on items for each row
when (new.kind = 'folder' and (new.parent_id, new.rights_from_id) is distinct from (old.parent_id, old.rights_from_id))
execute function place_folder();

create function rescope_folder() returns trigger language plpgsql as $$
begin
	perform refresh_scope(coalesce(new.folder_id, old.folder_id));

	return null;
end $$;

create trigger rescope after insert or delete on folder_grants for each row execute function rescope_folder();

create table file_versions (
	id uuid primary key,
	org_id uuid not null,
	file_id uuid not null,
	number integer not null,
	object_key text collate "C" not null,
	size bigint not null,
	mime text not null,
	sha256 text not null,
	restored_from integer,
	created_by uuid not null,
	created_at timestamptz(3) not null,
	unique (file_id, number),
	foreign key (org_id, file_id) references items (org_id, id),
	foreign key (org_id, created_by) references users (org_id, id)
);

create index on file_versions (object_key);

create trigger immutable before update or truncate on file_versions for each statement execute function refuse_change();

-- The journal. A row with no "before" is the item's creation.
create table changes (
	id bigint generated always as identity primary key,
	org_id uuid not null,
	item_id uuid not null,
	before_name text,
	before_parent_id uuid,
	before_rights_from_id uuid,
	before_version_id uuid,
	before_deleted boolean,
	after_name text not null,
	after_parent_id uuid,
	after_rights_from_id uuid,
	after_version_id uuid,
	after_deleted boolean not null,
	user_id uuid,
	device_id uuid,
	at timestamptz(3) not null
);

create index on changes (item_id, id);
create index on changes (org_id, at);

-- The bcs.* settings are made by changeTree. Without them the cast fails, so no change escapes the journal.
create function journal_change() returns trigger language plpgsql as $$
begin
	insert into changes (
		org_id, item_id, before_name, before_parent_id, before_rights_from_id, before_version_id, before_deleted,
		after_name, after_parent_id, after_rights_from_id, after_version_id, after_deleted, user_id, device_id, at
	) values (
		new.org_id, new.id, old.name, old.parent_id, old.rights_from_id, old.current_version_id,
		case when tg_op = 'UPDATE' then old.deleted_at is not null end,
		new.name, new.parent_id, new.rights_from_id, new.current_version_id, new.deleted_at is not null,
		nullif(current_setting('bcs.user_id'), '')::uuid, nullif(current_setting('bcs.device_id'), '')::uuid, current_setting('bcs.at')::timestamptz
	);

	return null;
end $$;

create trigger journal_new after insert on items for each row execute function journal_change();
create trigger journal_changed after update on items for each row
when (
	new.purged_at is null and (new.name, new.parent_id, new.current_version_id, new.deleted_at is null)
	is distinct from (old.name, old.parent_id, old.current_version_id, old.deleted_at is null)
)
execute function journal_change();

create table idempotency_keys (
	org_id uuid not null,
	user_id uuid not null,
	key text not null,
	fingerprint text not null,
	result_id uuid,
	created_at timestamptz(3) not null,
	primary key (user_id, key),
	foreign key (org_id, user_id) references users (org_id, id)
);

create table shares (
	id uuid primary key default gen_random_uuid(),
	org_id uuid not null,
	file_id uuid not null,
	from_user_id uuid not null,
	to_user_id uuid not null,
	note text,
	shared_at timestamptz(3) not null,
	unique (file_id, to_user_id, from_user_id),
	foreign key (org_id, file_id) references items (org_id, id) on delete cascade,
	foreign key (org_id, from_user_id) references users (org_id, id),
	foreign key (org_id, to_user_id) references users (org_id, id)
);

create index on shares (to_user_id, shared_at, id);
`
