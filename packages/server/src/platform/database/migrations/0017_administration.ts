export default /* sql */ `
-- An administrator has reset the password, and no new one is set yet.
alter table users add password_ended boolean not null default false;

alter table devices
	add last_seen_at timestamptz(3),
	-- The administrators were mailed that it waits.
	add announced boolean not null default false;

-- A session has an address once it has passed the gate.
update devices set last_seen_at = (select max(last_used_at) from sessions where device_id = devices.id and last_ip is not null);

create index audit_entries_targets on audit_entries (target_id, at, id);
create index audit_entries_renamings on audit_entries (target_id, id) where action in ('device_rename', 'member_change');
`
