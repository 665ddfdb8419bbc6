import { sql } from "kysely"
import { changeTree } from "@/core/tree/changeTree"
import { begunAt, LONGEST_UPLOAD_MS, parseStoreKey } from "@/platform/blobs/objectKeys"
import { asOperator, type Context } from "@/platform/context"
import { whileDeletionAllowed } from "@/platform/installation/deletionGuard"
import type { Job } from "@/platform/jobs/job"
import type { Services } from "@/platform/services"

const BATCH = 1000

async function unnamedAmong({ db }: Context, objectKeys: string[]): Promise<string[]> {
	const { rows } = await sql<{ key: string }>`
		select key from unnest(${objectKeys}::text[]) key
		where not exists (select from file_versions where object_key = key) and not exists (select from previews where object_key = key)
			and not exists (select from upload_parts where object_key = key)
	`.execute(db)

	return rows.map(row => row.key)
}

async function* keysBegunBefore({ store, caller }: Context, limit: Date): AsyncGenerator<string[]> {
	let batch: string[] = []

	for await (const storeKey of store.list(caller.orgId)) {
		const objectKey = parseStoreKey(storeKey)?.objectKey

		if (objectKey && begunAt(objectKey) < limit && batch.push(objectKey) === BATCH) {
			yield batch

			batch = []
		}
	}

	yield batch
}

/** Gives how many it removed, or null when no bytes may be deleted now. */
function removeOrphans(context: Context, suspects: string[]): Promise<number | null> {
	return whileDeletionAllowed(context, async () => {
		// Taking the lock waits for commits in progress. Later commits refuse objects this old, so none of these can gain a row.
		const orphans = await changeTree(context, "exclusive", change => unnamedAmong(change, suspects))

		for (const objectKey of orphans) {
			await context.contents.remove(context.caller.orgId, objectKey)
		}

		return orphans.length
	})
}

/** Removes what a crash left in the store: objects that no row names. It looks only in the folders of this database's organisations. */
export async function sweepObjects(services: Services): Promise<number> {
	// Keys carry the writing server's time. The extra day allows for clock skew between servers.
	const limit = new Date(Date.now() - 2 * LONGEST_UPLOAD_MS)
	let removed = 0

	for (const { id } of await services.db.selectFrom("organisations").select("id").execute()) {
		const context = asOperator(services, id)

		for await (const objectKeys of keysBegunBefore(context, limit)) {
			const suspects = await unnamedAmong(context, objectKeys)
			const count = suspects.length > 0 ? await removeOrphans(context, suspects) : 0

			if (count === null) {
				return removed
			}

			removed += count
		}
	}

	await services.store.discardUnfinished(limit)

	return removed
}

export const sweepObjectsJob: Job<unknown> = {
	name: "sweep_objects",
	workerPool: "general",
	maxAttempts: 3,
	// 03:23 in Japan.
	schedule: "23 18 * * *",
	async run(services) {
		services.log.info({ removed: await sweepObjects(services) }, "swept the store for objects that no row names")
	}
}
