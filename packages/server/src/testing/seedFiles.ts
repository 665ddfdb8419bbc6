import type pg from "pg"
import type { Client } from "./client"

/**
 * Fills a folder far faster than uploads could, with copies of one uploaded file that share its bytes.
 * With `trashed` they lie in the trash, ten to each millisecond.
 */
export async function seedFiles(pool: pg.Pool, owner: Client, folder: { id: string }, count: number, { trashed = false } = {}) {
	const model = await owner.upload(folder, "0")

	await pool.query(
		`with journal as (
			select set_config('bcs.user_id', $3, true), set_config('bcs.device_id', '', true), set_config('bcs.at', now()::text, true)
		), files as (
			insert into items (
				id, org_id, kind, parent_id, name, search_name, sort_name, owner_id, current_version_id, size, mime, updated_at, deleted_at, deleted_by, purge_at
			)
			select gen_random_uuid(), org_id, kind, parent_id, n, n, lpad(n::text, 8, '0'), owner_id, gen_random_uuid(), size, mime, updated_at,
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
