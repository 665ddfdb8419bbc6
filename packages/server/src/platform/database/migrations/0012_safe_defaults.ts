export default /* sql */ `
alter table installation
	-- The last minute in which workers ran, by the database's clock.
	add running_at timestamptz not null default now(),
	-- How many more minutes of running must pass before stored bytes are deleted again.
	add hold_minutes integer not null default 0,
	add key_confirmed boolean not null default false;

update installation set running_at = coalesce((select at from audit_entries order by id desc limit 1), now());
`
