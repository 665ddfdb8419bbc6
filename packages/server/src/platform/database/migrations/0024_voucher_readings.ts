export default /* sql */ `
alter table vouchers
	-- Until then the source is presumed from the file's type, and recognition may propose the other.
	add column source_chosen boolean not null default true,
	-- The file was replaced and has not been read since, so any proposals are the old file's.
	add column replaced boolean not null default false,
	add column differences jsonb not null default '[]';

-- The versions of vouchers that the latest export to meet them could not read.
create table missing_originals (
	version_id uuid primary key references file_versions,
	org_id uuid not null,
	voucher_id uuid not null,
	number integer not null,
	foreign key (org_id, voucher_id) references vouchers (org_id, id)
);

create index on missing_originals (org_id, voucher_id, number);
`
