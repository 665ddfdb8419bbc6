import type { VoucherAttributes } from "@bcs/shared/api/vouchers"
import { foldForSearch } from "@bcs/shared/rules/text"
import { type AttributeChange, CONFIRMATION } from "@bcs/shared/rules/vouchers"
import { pick } from "es-toolkit"
import { sql, type Updateable } from "kysely"
import { recordAudit } from "@/core/audit/recordAudit"
import type { Context } from "@/platform/context"
import type { Tables } from "@/platform/database/db"

type Write = {
	voucher: VoucherAttributes & { id: string; name: string }
	values: Partial<VoucherAttributes>
	changes: AttributeChange[]
	reason?: string
	/** Other columns to update, which get no history. */
	also: Updateable<Tables["vouchers"]>
}

/** The one way in which attributes change: with their history and an audit entry. A caller with no member is recognition. */
export async function writeAttributes(context: Context, { voucher, values, changes, reason, also }: Write): Promise<void> {
	const { db, caller, now } = context
	const fields = changes.map(change => change.field)
	const changed = pick(values, fields)
	const { counterparty, ledgerRef, memo } = { ...voucher, ...changed }

	await db
		.updateTable("vouchers")
		.set({
			...changed,
			...also,
			searchCounterparty: counterparty && foldForSearch(counterparty),
			searchLedgerRef: ledgerRef && foldForSearch(ledgerRef),
			searchMemo: memo && foldForSearch(memo),
			revision: sql`revision + 1`
		})
		.where("id", "=", voucher.id)
		.execute()

	const lines = also.confirmedAt ? [...changes, CONFIRMATION] : changes

	if (lines.length > 0) {
		await db
			.insertInto("voucherEdits")
			.values(
				lines.map(line => ({
					...line,
					orgId: caller.orgId,
					voucherId: voucher.id,
					reason: reason || null,
					userId: caller.userId,
					at: now()
				}))
			)
			.execute()
	}

	const before = { ...pick(voucher, fields), ...(also.confirmedAt && { confirmed: false }) }
	const after = { ...changed, ...(also.confirmedAt && { confirmed: true }) }

	await recordAudit(context, "voucher_edit", { type: "voucher", id: voucher.id }, { name: voucher.name, before, after, reason })
}
