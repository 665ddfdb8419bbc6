import type pg from "pg"
import type { Client } from "./client"

const journalAs = (user: string, device = "''") =>
	`select set_config('bcs.user_id', ${user}, true), set_config('bcs.device_id', ${device}, true), set_config('bcs.at', now()::text, true)`

/**
 * Fills a folder far faster than uploads could, with copies of one uploaded file that share its bytes.
 * With `trashed` they lie in the trash, ten to each millisecond.
 */
export async function seedFiles(pool: pg.Pool, owner: Client, folder: { id: string }, count: number, { trashed = false } = {}) {
	const model = await owner.upload(folder, "0")

	await pool.query(
		`with journal as (${journalAs("$3")}), files as (
			insert into items (
				id, org_id, kind, parent_id, name, search_name, sort_name, owner_id, current_version_id, size, mime, updated_at, deleted_at, deleted_by, purge_at
			)
			select overlay(gen_random_uuid()::text placing left(id::text, 13) from 1)::uuid, org_id, kind, parent_id, n, n, lpad(n::text, 8, '0'), owner_id, gen_random_uuid(), size, mime, updated_at,
				case when $4 then updated_at - n / 10 * interval '1 millisecond' end,
				case when $4 then owner_id end,
				case when $4 then updated_at + interval '30 days' end
			from journal, items, generate_series(1, $2 - 1) n where id = $1
			returning id, current_version_id
		)
		insert into file_versions (id, org_id, file_id, number, object_key, size, mime, sha256, created_by, created_at)
		select files.current_version_id, org_id, files.id, 1, object_key, size, mime, sha256, created_by, created_at
		from files, file_versions where file_id = $1`,
		[model.id, count, owner.id, trashed]
	)

	if (trashed) {
		await owner.delete(model)
	}
}

/** Fills a folder with empty ones named 1, 2, 3 and so on, whose ids say that each was made that many days ago. */
export async function seedFolders(pool: pg.Pool, owner: Client, folder: { id: string }, count: number) {
	await pool.query(
		`with journal as (${journalAs("$3")})
		insert into items (id, org_id, kind, parent_id, name, search_name, sort_name, owner_id, updated_at)
		select (lpad(to_hex(extract(epoch from now() - n * interval '1 day')::bigint * 1000), 12, '0') || left(md5(id::text), 20))::uuid,
			org_id, kind, id, n, n, lpad(n::text, 8, '0'), owner_id, updated_at
		from journal, items, generate_series(1, $2) n where id = $1`,
		[folder.id, count, owner.id]
	)
}

/** Makes a confirmed voucher of every file in a folder. */
export async function fileAllAsVouchers(pool: pg.Pool, owner: Client, folder: { id: string }) {
	await pool.query(
		`with files as (update items set voucher_id = id where parent_id = $1 and kind = 'file' returning id, org_id, name, updated_at)
		insert into vouchers (
			id, org_id, file_id, submitted_by, saved_at, scope_id, tx_date, amount_yen, doc_type, source, counterparty, search_counterparty,
			sha256, confirmed_at, confirmed_by, ocr_status, type_chosen
		)
		select id, org_id, id, $2, updated_at, (select scope_id from folders where id = $1), updated_at::date - name::int % 365, name::int, 'invoice',
			'electronic', '株式会社さくら' || name, '株式会社さくら' || name, md5(name), updated_at, $2, 'done', true
		from files`,
		[folder.id, owner.id]
	)
}

/** Overwrites and renames every file in a folder, as ransomware on the owner's device would. */
export async function spoilAll(pool: pg.Pool, owner: Client, folder: { id: string }) {
	await pool.query(
		`with journal as (${journalAs("$2", "$3")}), spoilt as (
			insert into file_versions (id, org_id, file_id, number, object_key, size, mime, sha256, created_by, created_at)
			select gen_random_uuid(), items.org_id, items.id, number + 1, object_key, items.size, items.mime, md5(name), created_by, now()
			from journal, items, lateral (select * from file_versions where id = current_version_id offset 0) version where parent_id = $1
			returning id, file_id
		)
		update items set current_version_id = spoilt.id, name = name || '.locked', search_name = search_name || '.locked', sort_name = sort_name || '.locked'
		from spoilt where items.id = spoilt.file_id`,
		[folder.id, owner.id, owner.deviceId]
	)
}
