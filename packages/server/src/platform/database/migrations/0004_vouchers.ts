export default /* sql */ `
-- Marks are hashes of what a voucher can be searched by. One inverted index holds them all, so any combination is one intersection.
-- A search that uses them checks the real columns too: they may let extra rows through, but never drop one.
create function marks_of(org uuid, words text[]) returns integer[] language plpgsql immutable strict parallel safe as $$
declare
	marks integer[] := '{}';
	salt text := org;
	word text;
begin
	foreach word in array array_remove(words, null) loop
		marks := marks || hashtext(salt || word);
	end loop;

	return marks;
end $$;

-- A range is searched through steps, each marked at three widths: days for dates, and about 1% for amounts.
create function step_of(day date) returns integer language sql immutable parallel safe return day - date '2000-01-01';
create function step_of(yen bigint) returns integer language sql immutable parallel safe return floor(ln(yen::float8 + 1) * 100);

create function spans_at(field text, step integer) returns text[] language sql immutable parallel safe
return array[field || ' 2 ' || (step / 2)::text, field || ' 16 ' || (step / 16)::text, field || ' 128 ' || (step / 128)::text];

-- Null for a range so wide that its marks would not narrow a search.
create function spans_over(field text, low integer, high integer) returns text[] language sql immutable parallel safe return (
	select array(select field || ' ' || width || ' ' || span from generate_series(low / width, high / width) span)
	from unnest(array[2, 16, 128]) width where high / width - low / width < 28 order by width limit 1
);

create function text_words(field text, grams text[]) returns text[] language plpgsql immutable strict parallel safe as $$
declare
	words text[] := '{}';
	gram text;
begin
	foreach gram in array grams loop
		words := words || (field || ' ' || gram);
	end loop;

	return words;
end $$;

create table vouchers (
	id uuid primary key,
	org_id uuid not null,
	file_id uuid not null unique,
	submitted_by uuid not null,
	saved_at timestamptz(3) not null,
	-- The file's scope folder, and whether it or a folder above it is deleted. The triggers below keep both, so a search reads one table.
	scope_id uuid not null,
	deleted boolean not null default false,
	confirmed boolean not null generated always as (confirmed_at is not null) stored,
	tx_date date,
	amount_yen bigint check (amount_yen between 0 and 1000000000000),
	received_date date,
	doc_type text not null check (doc_type in ('invoice', 'receipt', 'quote', 'contract', 'other')),
	source text not null check (source in ('scan', 'electronic')),
	search_counterparty text collate "C",
	search_ledger_ref text collate "C",
	search_memo text collate "C",
	registration_number text collate "C",
	counterparty text,
	ledger_ref text,
	memo text,
	-- Of the current version.
	sha256 text collate "C" not null,
	revision integer not null default 1,
	confirmed_at timestamptz(3),
	confirmed_by uuid,
	ocr_status text not null check (ocr_status in ('none', 'queued', 'done', 'failed')),
	-- Until then the type is "other", which recognition treats as empty.
	type_chosen boolean not null,
	proposed text[] not null default '{}',
	alternatives jsonb,
	-- The issuer's, as recognition read it.
	phone text collate "C",
	low_resolution boolean not null default false,
	not_colour boolean not null default false,
	marks integer[] not null generated always as (marks_of(org_id,
		array[
			'scope ' || scope_id::text,
			'submittedBy ' || submitted_by::text,
			'docType ' || doc_type,
			'source ' || source,
			coalesce('registrationNumber ' || registration_number, 'empty registrationNumber'),
			coalesce('ledgerRef ' || search_ledger_ref, 'empty ledgerRef'),
			case when deleted then 'deleted' end,
			case when confirmed_at is null then 'unconfirmed' end,
			case when tx_date is null then 'empty txDate' end,
			case when amount_yen is null then 'empty amountYen' end,
			case when received_date is null then 'empty receivedDate' end
		]
		|| coalesce(text_words('counterparty', grams(search_counterparty)), array['empty counterparty'])
		|| coalesce(text_words('memo', grams(search_memo)), array['empty memo'])
		|| spans_at('date', step_of(tx_date))
		|| spans_at('received', step_of(received_date))
		|| spans_at('saved', step_of(((saved_at at time zone 'UTC') + interval '9 hours')::date))
		|| spans_at('amount', step_of(amount_yen))
	)) stored,
	unique (org_id, id),
	foreign key (org_id, file_id) references items (org_id, id),
	foreign key (org_id, submitted_by) references users (org_id, id),
	foreign key (org_id, confirmed_by) references users (org_id, id)
);

create index vouchers_by_saved on vouchers (org_id, saved_at, id);
create index vouchers_by_date on vouchers (org_id, tx_date, id);
create index vouchers_by_received on vouchers (org_id, received_date, id) where received_date is not null;
create index vouchers_marks on vouchers using gin (marks) with (gin_pending_list_limit = 64);
create index on vouchers using hash (sha256);
create index on vouchers (org_id, registration_number, confirmed_at) where registration_number is not null;
create index on vouchers (org_id, phone, confirmed_at) where phone is not null;
create index vouchers_queued on vouchers (org_id) where ocr_status = 'queued';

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
create trigger saved_for_good before update of id, org_id, file_id, submitted_by, saved_at on vouchers
for each statement execute function refuse_change();

create function is_voucher(file uuid) returns boolean language sql stable return exists (select from vouchers where file_id = file);

create trigger voucher_permanent before delete on file_versions for each row when (is_voucher(old.file_id)) execute function refuse_change();
create trigger voucher_for_good before update on items for each row
when (old.voucher_id is not null and new.voucher_id is distinct from old.voucher_id) execute function refuse_change();

create function place_vouchers(files uuid[]) returns void language plpgsql as $$
begin
	update vouchers set scope_id = placed.scope_id, deleted = placed.deleted
	from (
		select item.voucher_id, rights.scope_id, item.deleted_at is not null or exists (
			select from items above where above.id = any(place.lineage) and above.kind = 'folder' and above.deleted_at is not null offset 0
		) as deleted
		from unnest(files) file
		join items item on item.id = file
		join folders rights on rights.id = item.rights_folder_id
		join folders place on place.id = item.parent_id
		offset 0
	) placed
	where vouchers.id = placed.voucher_id and (vouchers.scope_id, vouchers.deleted) <> (placed.scope_id, placed.deleted);
end $$;

create function place_item_vouchers() returns trigger language plpgsql as $$
begin
	if new.kind = 'file' then
		perform place_vouchers(array[new.id]);
	else
		perform place_vouchers(array(
			select item.id from folders below, lateral (select id from items where parent_id = below.id and voucher_id is not null offset 0) item
			where below.lineage @> array[new.id]
		));
	end if;

	return null;
end $$;

create trigger voucher_moved after update on items for each row
when (new.voucher_id is not null and (new.parent_id, new.rights_from_id) is distinct from (old.parent_id, old.rights_from_id))
execute function place_item_vouchers();

create trigger voucher_deleted after update on items for each row
when ((new.voucher_id is not null or new.kind = 'folder') and (new.deleted_at is null) <> (old.deleted_at is null))
execute function place_item_vouchers();

create function place_folder_vouchers() returns trigger language plpgsql as $$
begin
	perform place_vouchers(array(
		select item.id from changed, lateral (
			select id from items where parent_id = changed.id and voucher_id is not null
			union
			select id from items where rights_from_id = changed.id and voucher_id is not null
		) item
	));

	return null;
end $$;

create trigger voucher_folders_changed after update on folders referencing new table as changed
for each statement execute function place_folder_vouchers();
`
