export default /* sql */ `
alter table rewinds add except_ids uuid[] not null default '{}';

-- Every item that a plan judged. No foreign keys: checking them for each of 100,000 rows would double the cost of a preview.
create table rewind_items (
	item_id uuid not null,
	rewind_id uuid not null,
	-- Whether the item's changes count as taken back, also where a later change hid them and nothing had to be written.
	taken_back boolean not null,
	-- The rest is null for an item that the preview does not list.
	position integer,
	changes boolean,
	left_reason text,
	search_text text,
	line json,
	primary key (item_id, rewind_id)
);

create index on rewind_items (rewind_id, position);

insert into rewind_items (item_id, rewind_id, taken_back)
select distinct change.item_id, rewinds.id, true
from rewinds join changes change on change.org_id = rewinds.org_id and change.id between first_change_id and last_change_id;
`
