export default /* sql */ `
create table ip_rules (
	id uuid primary key default gen_random_uuid(),
	org_id uuid not null references organisations,
	cidr cidr not null,
	label text not null
);
`
