export default /* sql */ `
-- Pages already drawn. One that is lost is drawn again.
create table previews (
	version_id uuid not null references file_versions on delete cascade,
	page integer not null,
	variant text not null,
	org_id uuid not null references organisations,
	object_key text collate "C" not null unique,
	size bigint not null,
	mime text not null,
	page_count integer not null,
	primary key (version_id, page, variant)
);
`
