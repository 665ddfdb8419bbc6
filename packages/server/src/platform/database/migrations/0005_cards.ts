export default /* sql */ `
create table cards (
	id uuid primary key default gen_random_uuid(),
	org_id uuid not null,
	image_file_id uuid,
	person_name text not null,
	company text not null,
	department text,
	title text,
	email text,
	phone text,
	search_text text collate "C" not null,
	ocr_status text not null check (ocr_status in ('none', 'queued', 'done', 'failed')),
	created_by uuid not null,
	created_at timestamptz(3) not null,
	deleted_at timestamptz(3),
	deleted_by uuid,
	purge_at timestamptz(3),
	unique (org_id, id),
	foreign key (org_id, image_file_id) references items (org_id, id),
	foreign key (org_id, created_by) references users (org_id, id),
	foreign key (org_id, deleted_by) references users (org_id, id)
);

create index on cards (org_id, created_at, id) where deleted_at is null;
create index on cards (org_id, deleted_at, id) where deleted_at is not null;
create index on cards using gin (grams(search_text));
create index on cards (image_file_id);

create table card_links (
	id uuid primary key default gen_random_uuid(),
	org_id uuid not null,
	card_id uuid not null,
	file_id uuid not null,
	note text,
	added_by uuid not null,
	added_at timestamptz(3) not null,
	unique (card_id, file_id),
	foreign key (org_id, card_id) references cards (org_id, id) on delete cascade,
	foreign key (org_id, file_id) references items (org_id, id) on delete cascade,
	foreign key (org_id, added_by) references users (org_id, id)
);

create index on card_links (file_id);
`
