export default /* sql */ `
create table installation (
	is_only_row boolean primary key default true check (is_only_row),
	id uuid not null,
	-- Derived from the master key, and tells nothing of it.
	key_check text not null,
	-- Counts up here and in the store of contents, so that an old copy of this database is known for one.
	generation bigint not null default 0,
	purge_paused boolean not null default false
);
`
