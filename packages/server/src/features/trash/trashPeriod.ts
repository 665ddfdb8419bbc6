import type { Shortening } from "@bcs/shared/api/trash"
import { SHORTENING_GRACE_DAYS } from "@bcs/shared/rules/restoration"
import { addHours } from "date-fns"
import { sql, type RawBuilder } from "kysely"
import type { TreeChange } from "@/core/tree/changeTree"
import type { RequestContext } from "@/platform/context"
import { isBeingPurged } from "./trash.queries"

const TABLES = ["items", "cards"] as const

/** The deletions that still wait for their date, each with the date that this period gives it. */
function datesUnder({ caller, now }: RequestContext, table: (typeof TABLES)[number], trashDays: number): RawBuilder<unknown> {
	const graceEnd = addHours(now(), SHORTENING_GRACE_DAYS * 24)

	return sql`
		select id, purge_at as old_date, greatest(deleted_at + ${trashDays} * interval '24 hours', least(purge_at, ${graceEnd})) as new_date
		from ${sql.table(table)} deletion where org_id = ${caller.orgId} and deleted_at is not null and purge_at is not null
			and ${table === "items" ? sql`purged_at is null and voucher_id is null and not ${isBeingPurged(sql`deletion.id`)}` : sql`true`}`
}

/** What a period would bring nearer to its purge. */
export async function previewTrashPeriod(context: RequestContext, trashDays: number): Promise<Shortening> {
	const dates = TABLES.map(table => datesUnder(context, table, trashDays))

	return context.db
		.selectFrom(sql`(${sql.join(dates, sql` union all `)})`.as("dates"))
		.select([sql<number>`count(*)`.as("count"), sql<string | null>`min(new_date)`.as("firstPurgeAt")])
		.where(sql<boolean>`new_date < old_date`)
		.executeTakeFirstOrThrow()
}

/** Needs the exclusive lock, so that no deletion under way takes its date from the old period. */
export async function applyTrashPeriod(change: TreeChange, trashDays: number): Promise<void> {
	for (const table of TABLES) {
		await sql`
			update ${sql.table(table)} kept set purge_at = new_date from (${datesUnder(change, table, trashDays)}) dates
			where kept.id = dates.id and new_date <> old_date`.execute(change.db)
	}
}
