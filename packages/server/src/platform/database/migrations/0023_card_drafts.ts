export default /* sql */ `
alter table cards
	-- A photo that its creator has not saved yet. It lies in their trash until they do, so walking away from it shows it to no colleague.
	add column is_draft boolean not null default false,
	add column proposed text[] not null default '{}';

-- Null while the note is the one that the link was made with.
alter table card_links add column noted_by uuid, add foreign key (org_id, noted_by) references users (org_id, id);
`
