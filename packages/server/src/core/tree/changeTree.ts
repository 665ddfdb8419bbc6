import { sql } from "kysely"
import { inTransaction, type Caller, type Context } from "@/platform/context"
import { precompiled } from "@/platform/database/prepared"

declare const locked: unique symbol

/** A context inside `changeTree`. Its `now()` is fixed, so that all the rows of one change have the same timestamp. */
export type TreeChange<Who extends Context["caller"] = Caller> = Context<Who> & { [locked]: true }

type Lock = "shared" | "exclusive"

const takeLock = precompiled(
	(_db, { orgId, userId, deviceId, at }: Record<"orgId" | "userId" | "deviceId" | "at", string>, lock: Lock) => sql`
		select ${sql.raw(lock === "shared" ? "pg_advisory_xact_lock_shared" : "pg_advisory_xact_lock")}(hashtext('tree'), hashtext(${orgId})),
			set_config('bcs.user_id', ${userId}, true),
			set_config('bcs.device_id', ${deviceId}, true),
			set_config('bcs.at', ${at}, true)`
)

/**
 * The transaction in which items change. Triggers journal each change under the caller's name.
 * Additions take the shared lock. Whatever moves, renames, deletes, restores or grants takes the exclusive one.
 */
export function changeTree<Who extends Context["caller"], Result>(
	context: Context<Who>,
	lock: Lock,
	work: (change: TreeChange<Who>) => Promise<Result>
): Promise<Result> {
	const { orgId, userId, deviceId } = context.caller

	const run = (): Promise<Result> =>
		inTransaction(context, async transaction => {
			const at = context.now()

			await takeLock(transaction.db, { orgId, userId: userId ?? "", deviceId: deviceId ?? "", at: at.toISOString() }, lock)

			return work({ ...transaction, now: () => at } as TreeChange<Who>)
		})

	// Changes that wait for one company's lock must not take the connections that other companies need.
	return context.db.isTransaction ? run() : context.queues.treeChanges({ company: orgId }, run)
}
