import type { SaveVoucherBody, VoucherDetail } from "@bcs/shared/api/vouchers"
import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { differencesLeft } from "@bcs/shared/rules/readings"
import { changesTo } from "@bcs/shared/rules/vouchers"
import { changeTree } from "@/core/tree/changeTree"
import type { RequestContext } from "@/platform/context"
import { describeVoucher } from "./describeVoucher"
import { lockVoucher, requireVoucher } from "./vouchers.queries"
import { writeAttributes } from "./writeAttributes"

/** Saving confirms, with or without a change. */
export function saveVoucher(context: RequestContext, id: string, save: SaveVoucherBody): Promise<VoucherDetail> {
	return changeTree(context, "shared", async change => {
		await lockVoucher(change, id)

		const voucher = await requireVoucher(change, id, "edit")
		const changes = changesTo(voucher, save, dateInJapan(change.now()))

		// An older form has not shown the differences of a file that was replaced since.
		const dismissed = save.revision === voucher.revision ? (save.dismiss ?? []) : []
		const differences = JSON.stringify(differencesLeft(voucher.differences, changes, dismissed))
		const confirmation = { confirmedAt: change.now(), confirmedBy: change.caller.userId, proposed: [], alternatives: null }

		if (changes.length > 0 || !voucher.confirmed) {
			const also = { differences, ...(!voucher.confirmed && confirmation) }

			await writeAttributes(change, { voucher, values: save, changes, reason: save.reason, also })
		} else if (dismissed.length > 0) {
			await change.db.updateTable("vouchers").set({ differences }).where("id", "=", id).execute()
		}

		return describeVoucher(change, id)
	})
}
