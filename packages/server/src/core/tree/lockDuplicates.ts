import { sql } from "kysely"
import type { Context } from "@/platform/context"
import type { TreeChange } from "./changeTree"

/**
 * The lock under which a trigger marks a changed voucher's duplicates. Its holder may need any voucher's row,
 * so it comes before the row that is about to change, or the two would deadlock.
 */
export async function lockDuplicates({ db, caller }: TreeChange<Context["caller"]>): Promise<void> {
	await sql`select pg_advisory_xact_lock(hashtext('duplicates'), hashtext(${caller.orgId}))`.execute(db)
}
