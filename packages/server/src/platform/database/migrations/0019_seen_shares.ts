export default /* sql */ `
-- Earlier shares count as seen.
alter table shares add column seen boolean not null default true;
`
