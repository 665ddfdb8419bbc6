export default /* sql */ `
-- Selections to download as a ZIP.
create table archives (
	id uuid primary key default gen_random_uuid(),
	org_id uuid not null,
	device_id uuid not null,
	items jsonb not null,
	created_at timestamptz(3) not null,
	foreign key (org_id, device_id) references devices (org_id, id) on delete cascade
);

create index on archives (created_at);

-- Resumable uploads. "received" reaches "size" only in the transaction that makes the file and sets "file_id".
create table uploads (
	id uuid primary key default gen_random_uuid(),
	org_id uuid not null,
	device_id uuid not null,
	-- The Upload-Metadata header, as it was sent.
	metadata text not null,
	size bigint not null,
	received bigint not null default 0,
	file_id uuid,
	expires_at timestamptz(3) not null,
	check (received between 0 and size),
	unique (org_id, id),
	foreign key (org_id, device_id) references devices (org_id, id) on delete cascade
);

create index on uploads (expires_at);

-- Each part is an object with a key of its own.
create table upload_parts (
	org_id uuid not null,
	upload_id uuid not null,
	start bigint not null,
	size bigint not null,
	object_key text collate "C" not null unique,
	primary key (upload_id, start),
	foreign key (org_id, upload_id) references uploads (org_id, id) on delete cascade
);
`
