export default /* sql */ `
create table vouchers (
	id uuid primary key,
	org_id uuid not null,
	file_id uuid not null unique,
	unique (org_id, id),
	foreign key (org_id, file_id) references items (org_id, id)
);

create table voucher_edits (
	id bigint generated always as identity primary key,
	org_id uuid not null,
	voucher_id uuid not null,
	field text not null,
	old_value text,
	new_value text,
	reason text,
	-- Null is recognition.
	user_id uuid,
	at timestamptz(3) not null,
	foreign key (org_id, voucher_id) references vouchers (org_id, id),
	foreign key (org_id, user_id) references users (org_id, id)
);

create index on voucher_edits (voucher_id, id);

create trigger append_only before update or delete or truncate on voucher_edits for each statement execute function refuse_change();
create trigger permanent before delete or truncate on vouchers for each statement execute function refuse_change();

create function is_voucher(file uuid) returns boolean language sql stable return exists (select from vouchers where file_id = file);

create trigger voucher_permanent before delete on file_versions for each row when (is_voucher(old.file_id)) execute function refuse_change();
create trigger voucher_for_good before update on items for each row
when (old.voucher_id is not null and new.voucher_id is distinct from old.voucher_id) execute function refuse_change();
`
