import type { Voucher } from "@bcs/shared/api/vouchers"
import { ApiError } from "@bcs/shared/errors"
import { reasonsToKeepPaper } from "@bcs/shared/rules/keepPaper"
import { levelOf, type Level } from "@bcs/shared/rules/rights"
import { sql, type Selectable, type SelectQueryBuilder, type SqlBool } from "kysely"
import { demand, visibleItems, type Reader } from "@/core/access/access"
import { holds, rankIn } from "@/core/access/accessRule"
import { asInOffice, openItem } from "@/core/access/markedFolders"
import { personWithId } from "@/core/person"
import type { TreeChange } from "@/core/tree/changeTree"
import { lockDuplicates } from "@/core/tree/lockDuplicates"
import { refuseIfDeleted } from "@/core/tree/versions.queries"
import type { Context } from "@/platform/context"
import type { Tables } from "@/platform/database/db"
import { plannerFence } from "@/platform/database/plannerFence"
import { prepared } from "@/platform/database/prepared"

export type VoucherQuery<Row = object> = SelectQueryBuilder<Tables & { voucher: Tables["vouchers"] }, "voucher", Row>

export type VoucherRow = Selectable<Tables["vouchers"]> &
	Pick<Voucher, "name" | "folderId" | "currentVersionId" | "mime" | "size" | "duplicate"> & {
		rank: number
		submitterName: string
		confirmer: Voucher["confirmedBy"]
	}

/** Every column but the search tokens (`marks`), which take longer to parse than all the others. */
const COLUMNS = sql`
	id, org_id, file_id, submitted_by, saved_at, scope_id, in_marked_folder, deleted, confirmed, checked, had_duplicate, sort_counterparty, tx_date, amount_yen, received_date, doc_type, source,
	search_counterparty, search_ledger_ref, search_memo, registration_number, counterparty, ledger_ref, memo, sha256, revision,
	confirmed_at, confirmed_by, ocr_status, type_chosen, proposed, alternatives, differences, phone, low_resolution, not_colour`

/** The access check on the voucher's copy of its scope and mark. "is true" makes it one hashed look-up that leaves an index's order intact. */
export function mayView({ caller }: Reader, alias: string = "voucher"): ReturnType<typeof sql<SqlBool>> {
	const voucher = sql.id(alias)
	const folder = {
		id: sql`(select rights_folder_id from items where items.id = ${voucher}.file_id)`,
		scopeId: sql`${voucher}.scope_id`,
		isUnmarked: sql<SqlBool>`not ${voucher}.in_marked_folder`
	}

	return sql`(${holds(caller, "view", folder)}) is true`
}

/** Whether the caller can see a duplicate of `voucher`. One that they cannot see must not show, so the stored mark only saves the look. */
export function hasDuplicate(reader: Reader): ReturnType<typeof sql<SqlBool>> {
	// "is true" keeps the planner from an index that starts with the company.
	const others = sql`
		select from vouchers other
		where (other.org_id = voucher.org_id) is true and other.id <> voucher.id and not other.deleted and ${mayView(reader, "other")}`

	return sql`(voucher.had_duplicate and (exists (${others} and other.sha256 = voucher.sha256 ${plannerFence}) or exists (
		${others} and other.search_counterparty = voucher.search_counterparty and (other.org_id, other.tx_date, other.amount_yen, other.sort_counterparty)
			= (voucher.org_id, voucher.tx_date, voucher.amount_yen, voucher.sort_counterparty) ${plannerFence}
	)))`
}

/** The vouchers that the caller may view and that are not deleted. */
export function liveVouchers(reader: Reader): VoucherQuery {
	return reader.db
		.selectFrom("vouchers as voucher")
		.where("voucher.orgId", "=", reader.caller.orgId)
		.where("voucher.deleted", "is", false)
		.where(mayView(reader))
}

/** Whether the caller's network hides any voucher from them. It takes no filter, or a search could probe their amounts. */
export async function leavesOutMarked(reader: Reader): Promise<boolean> {
	if (!reader.caller.marksLocked) {
		return false
	}

	const { rows } = await sql`
		select from vouchers voucher where org_id = ${reader.caller.orgId} and in_marked_folder and ${mayView(asInOffice(reader))} limit 1`.execute(
		reader.db
	)

	return rows.length > 0
}

/** Whole vouchers, deleted or not, in the order of the ids. Each passes the access check of its file. */
export async function loadVouchers(reader: Reader, ids: string[]): Promise<VoucherRow[]> {
	const file = visibleItems(reader, { inTrash: true })
		.select([
			"item.name",
			"item.parentId as folderId",
			"item.currentVersionId",
			"item.mime",
			"item.size",
			rankIn(reader.caller).as("rank")
		])
		.where(sql<SqlBool>`item.id = voucher.file_id`)

	const { rows } = await sql<VoucherRow>`
		select voucher.*, file.*, ${hasDuplicate(reader)} as duplicate,
			(select display_name from users where users.id = voucher.submitted_by) as submitter_name, ${personWithId("voucher.confirmedBy")} as confirmer
		from unnest(${ids}::uuid[]) with ordinality as wanted (id, place),
			lateral (select ${COLUMNS} from vouchers where id = wanted.id ${plannerFence}) voucher,
			lateral ${file.modifyEnd(plannerFence)} file
		order by wanted.place ${prepared}`.execute(reader.db)

	return rows
}

/** A deleted voucher is still read by administrators, and changed by nobody. */
export async function requireVoucher(reader: Reader, id: string, level: Level): Promise<VoucherRow> {
	const found = await openItem(
		reader,
		async viewer => (await loadVouchers(viewer, [id]))[0],
		voucher => ({ id: voucher.fileId, isMarked: voucher.inMarkedFolder })
	)

	refuseIfDeleted(reader, { live: !found?.deleted, voucherId: id })

	const row = demand(found, level)

	if (row.deleted && level !== "view") {
		throw new ApiError("wrong_state")
	}

	return row
}

/** Serialises saves and recognition on one voucher. Call it before reading. */
export async function lockVoucher(change: TreeChange<Context["caller"]>, id: string): Promise<Selectable<Tables["vouchers"]>> {
	await lockDuplicates(change)

	return change.db
		.selectFrom("vouchers")
		.selectAll()
		.where(eb => eb.and({ orgId: change.caller.orgId, id }))
		.forNoKeyUpdate()
		.executeTakeFirstOrThrow(() => new ApiError("not_found"))
}

/** The reply's schema drops the row's other columns. */
export function toVoucher(row: VoucherRow): Voucher {
	return {
		...row,
		submittedBy: { id: row.submittedBy, displayName: row.submitterName },
		confirmedBy: row.confirmer,
		level: levelOf(row.rank),
		keepPaper: reasonsToKeepPaper(row)
	}
}
