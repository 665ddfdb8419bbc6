import { chunk } from "es-toolkit"
import { sql } from "kysely"
import { changeTree } from "@/core/tree/changeTree"
import { asOperator, type Context } from "@/platform/context"
import { whileDeletionAllowed } from "@/platform/installation/deletionGuard"
import type { Job } from "@/platform/jobs/job"
import type { Services } from "@/platform/services"
import { dueDeletions, markDue, removeExpiredCards, removeMarked } from "./purgeRows"

const REMOVALS_AT_ONCE = 16

/** Holds no lock: no row names these objects any more, and removing one twice does no harm. */
async function removeBytes({ db, contents, caller }: Context): Promise<void> {
	const rows = await db.selectFrom("purgedObjects").select("objectKey").where("orgId", "=", caller.orgId).execute()

	for (const batch of chunk(rows, REMOVALS_AT_ONCE)) {
		const keys = batch.map(row => row.objectKey)

		await Promise.all(keys.map(key => contents.remove(caller.orgId, key)))
		await db.deleteFrom("purgedObjects").where("objectKey", "in", keys).execute()
	}
}

/** Each step commits what the next one needs, so a run that dies anywhere is taken up by the next. */
async function purgeBatch(context: Context): Promise<boolean> {
	await changeTree(context, "exclusive", markDue)

	const hadItems = await changeTree(context, "exclusive", removeMarked)
	const hadCards = await changeTree(context, "exclusive", removeExpiredCards)

	await removeBytes(context)

	return hadItems || hadCards
}

export async function purgeTrash(services: Services): Promise<void> {
	const now = services.now()

	const { rows } = await sql<{ orgId: string }>`
		select org_id from ${dueDeletions(now)} due
		union select org_id from cards where deleted_at is not null and purge_at <= ${now}
		union select org_id from purges
		union select org_id from purged_objects`.execute(services.db)

	const failures: unknown[] = []

	for (const { orgId } of rows) {
		try {
			while (await whileDeletionAllowed(services, () => purgeBatch(asOperator(services, orgId)))) {
				// The locks are free between batches, for members and for a backup.
			}
		} catch (error) {
			failures.push(error)
		}
	}

	if (failures.length > 0) {
		throw new AggregateError(
			failures,
			`The purge failed for ${failures.length} of ${rows.length} organisations: ${String(failures[0])}`
		)
	}
}

export const purgeTrashJob: Job = { name: "purge_trash", workerPool: "general", maxAttempts: 3, schedule: "*/10 * * * *", run: purgeTrash }
