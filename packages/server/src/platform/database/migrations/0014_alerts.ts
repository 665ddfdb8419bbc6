export default /* sql */ `
alter table organisations add hold_on_alert boolean not null default false;

create table alerts (
	id uuid primary key default gen_random_uuid(),
	org_id uuid not null,
	device_id uuid not null,
	kind text not null check (kind in ('mass_change', 'mass_download')),
	file_count integer not null,
	started_at timestamptz(3) not null,
	last_at timestamptz(3) not null,
	raised_at timestamptz(3) not null,
	holds boolean not null,
	outcome text check (outcome in ('undone', 'revoked', 'intended')),
	closed_by uuid,
	closed_at timestamptz(3),
	check (num_nonnulls(outcome, closed_by, closed_at) in (0, 3)),
	foreign key (org_id, device_id) references devices (org_id, id),
	foreign key (org_id, closed_by) references users (org_id, id)
);

create index on alerts (org_id, raised_at, id);
create index on alerts (device_id, kind, last_at);
create index alerts_open on alerts (org_id, device_id) where closed_at is null;

-- Journal lines and downloads that detection has yet to read. A cursor over their ids would skip those that commit out of order.
create table unread_activity (
	org_id uuid not null,
	device_id uuid not null,
	kind text not null,
	-- In changes or in audit_entries, by kind.
	source_id bigint not null,
	at timestamptz(3) not null
);

create index on unread_activity (device_id, kind, at);

create function note_activity() returns trigger language plpgsql as $$
begin
	insert into unread_activity values (new.org_id, new.device_id, tg_argv[0], new.id, new.at);

	return null;
end $$;

-- A new item has no "before", so adding files costs nothing here.
create trigger note_change after insert on changes for each row
when (new.device_id is not null and not new.before_deleted) execute function note_activity('mass_change');

create trigger note_download after insert on audit_entries for each row
when (new.device_id is not null and new.action = 'download' and new.target_type = 'file') execute function note_activity('mass_download');

-- What counts toward a device's next alert. The folder is the one that the file lay in before.
create table recent_files (
	device_id uuid not null,
	kind text not null,
	file_id uuid not null,
	folder_id uuid not null,
	overwritten boolean not null default false,
	renamed boolean not null default false,
	moved boolean not null default false,
	deleted boolean not null default false,
	at timestamptz(3) not null
);

create index on recent_files (device_id, kind);

create table alert_files (
	alert_id uuid not null references alerts,
	file_id uuid not null,
	folder_id uuid not null,
	overwritten boolean not null,
	renamed boolean not null,
	moved boolean not null,
	deleted boolean not null,
	primary key (alert_id, file_id)
);

create index on alert_files (alert_id, folder_id);

-- An administrator's rewind of one device across the whole company closes the alerts that it reaches back past,
-- unless the device changed more after the preview.
create function close_undone_alerts() returns trigger language plpgsql as $$
begin
	update alerts set outcome = 'undone', closed_by = new.user_id, closed_at = new.applied_at
	where org_id = new.org_id and device_id = new.only_device_id and closed_at is null and kind = 'mass_change' and started_at > new.moment
		and new.folder_id = (select root_folder_id from organisations where id = new.org_id)
		and (select role = 'admin' from users where id = new.user_id)
		and not exists (select from changes where id > new.horizon and id < new.first_change_id and device_id = new.only_device_id);

	return null;
end $$;

create trigger close_alerts after update of applied_at on rewinds for each row
when (old.applied_at is null and new.applied_at is not null and new.only_device_id is not null) execute function close_undone_alerts();

-- A trash period that was lengthened now governs what was already in the trash.
update items set purge_at = deleted_at + trash_days * interval '24 hours' from organisations
where organisations.id = org_id and purged_at is null and purge_at < deleted_at + trash_days * interval '24 hours';

update cards set purge_at = deleted_at + trash_days * interval '24 hours' from organisations
where organisations.id = org_id and purge_at < deleted_at + trash_days * interval '24 hours';
`
