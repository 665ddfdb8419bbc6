export default /* sql */ `
-- When the contents last changed, as their sender stated it. Null means the time of the upload, so no stored row needs rewriting.
alter table file_versions add column modified_at timestamptz(3);
alter table items add column modified_at timestamptz(3);

create index items_by_modification on items (parent_id, kind, coalesce(modified_at, updated_at), id) where deleted_at is null;
`
