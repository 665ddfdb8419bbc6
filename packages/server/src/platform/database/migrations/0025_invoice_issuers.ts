export default /* sql */ `
-- The tax agency's public register, shared by all organisations. A deleted number keeps its row, so that an older file cannot bring it back.
create table invoice_issuers (
	number bigint primary key,
	name text,
	trade_name text,
	status text not null check (status in ('registered', 'cancelled', 'expired', 'deleted')),
	ended_on date,
	updated_on date not null
);

-- Each import, by the latest change in its files. With none, no number is reported as missing.
create table issuer_imports (updated_on date not null);
`
