export default /* sql */ `
alter table organisations add quota_bytes bigint check (quota_bytes >= 0), add storage_nearly_full boolean not null default false;

-- A company's use is the sum of its rows. Each change adds one and a job merges them, so concurrent uploads wait for no shared row.
create table storage_use (org_id uuid not null, bytes bigint not null);

create index on storage_use (org_id) include (bytes);

-- A restored version shares the bytes of an earlier one, and is purged with it.
insert into storage_use select org_id, sum(size) from file_versions where restored_from is null group by org_id;

create function count_stored_bytes() returns trigger language plpgsql as $$
begin
	insert into storage_use
	select org_id, sum(size) * case tg_op when 'INSERT' then 1 else -1 end from versions where restored_from is null group by org_id;

	if found and tg_op = 'INSERT' and exists (
		select from organisations where id = any(array(select distinct org_id from versions))
			and case when quota_bytes is not null then quota_bytes < (select sum(bytes) from storage_use where org_id = organisations.id) end
	) then
		raise exception 'over quota' using errcode = 'BQ507';
	end if;

	return null;
end $$;

create trigger count_added after insert on file_versions referencing new table as versions for each statement execute function count_stored_bytes();
create trigger count_purged after delete on file_versions referencing old table as versions for each statement execute function count_stored_bytes();
`
