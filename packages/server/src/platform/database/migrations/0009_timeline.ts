export default /* sql */ `
-- A folder's timeline reads its own changes, and not the whole organisation's.
create index changes_in_folder on changes (after_parent_id);
create index changes_out_of_folder on changes (before_parent_id) where before_parent_id <> after_parent_id;
`
